import type { TaskGroup } from '../worker/tasks';

export const activityTasks: TaskGroup = {};
