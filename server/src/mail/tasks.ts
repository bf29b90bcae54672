import type { TaskGroup } from '../worker/tasks';

export const mailTasks: TaskGroup = {};
