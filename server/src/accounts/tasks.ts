import type { TaskGroup } from '../worker/tasks';

export const accountTasks: TaskGroup = {};
