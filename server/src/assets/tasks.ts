import type { TaskGroup } from '../worker/tasks';

export const assetTasks: TaskGroup = {};
