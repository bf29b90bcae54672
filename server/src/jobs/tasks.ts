import { type Instant, MINUTE_MS } from '@yonkoma/domain/common/instants';

import type { Database } from '../database/database';
import type { PeriodicTask, TaskGroup } from '../worker/tasks';
import { selectRunnableJobs } from './repository';
import { enqueuePublishing } from './save-job';

/** Wakes the worker for each connection with a due job, in one workspace or in all. */
export async function enqueueOverdueJobs(
  database: Database,
  now: Instant,
  workspaceId?: string,
): Promise<void> {
  let selection = selectRunnableJobs(database, now)
    .select(['workspaceId', 'connectionId'])
    .distinct();
  if (workspaceId) selection = selection.where('workspaceId', '=', workspaceId);
  for (const target of await selection.execute()) await enqueuePublishing(database, target, now);
}

/** The jobs table is the schedule, so a lost queue entry delays a post without losing it. */
const scanOverdueJobsTask: PeriodicTask = {
  name: 'scan_overdue_jobs',
  intervalMs: MINUTE_MS,
  run: ({ database, clock }) => enqueueOverdueJobs(database, clock.now()),
};

export const jobTasks: TaskGroup = { periodicTasks: [scanOverdueJobsTask] };
