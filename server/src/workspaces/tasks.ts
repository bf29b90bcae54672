import type { TaskGroup } from '../worker/tasks';
import { purgeWorkspaceTask } from './deletion';

export const workspaceTasks: TaskGroup = { queuedTasks: [purgeWorkspaceTask] };
