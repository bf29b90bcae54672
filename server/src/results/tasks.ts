import type { TaskGroup } from '../worker/tasks';

export const resultTasks: TaskGroup = {};
