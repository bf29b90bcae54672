import { SCAN_INTERVAL_MS } from '@yonkoma/domain/results/read-schedule';

import type { Dependencies } from '../dependencies';
import { enqueueTask, type TaskGroup } from '../worker/tasks';
import { claimDueReads, syncMetricReads } from './metric-reads';
import { readMetrics } from './read-metrics';

const READ_METRICS_TASK = 'read_metrics';
/** Behind publishing and alerts. */
const READ_PRIORITY = 100;

/** Enqueues a task per connection, so that one slow network delays no other. */
async function enqueueDueReads({ database, clock }: Dependencies): Promise<void> {
  const now = clock.now();
  await syncMetricReads(database, now);
  for (const payload of await claimDueReads(database, now)) {
    await enqueueTask(database, READ_METRICS_TASK, payload, {
      runAt: now,
      priority: READ_PRIORITY,
    });
  }
}

export const resultTasks: TaskGroup = {
  queuedTasks: [{ name: READ_METRICS_TASK, run: readMetrics }],
  periodicTasks: [
    { name: 'enqueue_metric_reads', intervalMs: SCAN_INTERVAL_MS, run: enqueueDueReads },
  ],
};
