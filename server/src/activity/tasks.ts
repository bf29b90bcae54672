import { MINUTE_MS } from '@yonkoma/domain/common/instants';

import type { PeriodicTask, TaskGroup } from '../worker/tasks';
import { enforceRetention } from './retention';

const retentionTask: PeriodicTask = {
  name: 'enforce_activity_retention',
  intervalMs: 15 * MINUTE_MS,
  run: enforceRetention,
};

export const activityTasks: TaskGroup = { periodicTasks: [retentionTask] };
