import type { TaskGroup } from '../worker/tasks';
import { purgeBrandTask } from './deletion';

export const brandTasks: TaskGroup = { queuedTasks: [purgeBrandTask] };
