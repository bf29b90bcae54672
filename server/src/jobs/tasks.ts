import type { TaskGroup } from '../worker/tasks';

export const jobTasks: TaskGroup = {};
