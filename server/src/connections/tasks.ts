import type { TaskGroup } from '../worker/tasks';

export const connectionTasks: TaskGroup = {};
