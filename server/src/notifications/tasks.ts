import type { TaskGroup } from '../worker/tasks';

export const notificationTasks: TaskGroup = {};
