import { randomUUID } from 'node:crypto';

import { addMilliseconds } from '@yonkoma/domain/common/instants';
import type { TaskList } from 'graphile-worker';

import type { Dependencies } from '../dependencies';
import { JobRunner, type PublishTarget } from '../jobs/job-runner';
import { PUBLISH_TASK_NAME } from '../jobs/save-job';
import { periodicTasks, queuedTasks } from '../task-registry';
import { recordHeartbeat, runHeartbeat, type WorkerIdentity } from './heartbeat';
import { createQueueConnections, type PoolSettings, runTaskPool } from './task-pool';
import { enqueueTask, type Task } from './tasks';

export interface Worker {
  /** Takes no further work and waits for the running tasks to finish. */
  stop(): Promise<void>;
}

/** A slot serves one connection and mostly waits for its network, so slots are cheap. */
const PUBLISH_POOL: PoolSettings = { concurrentJobs: 1_000, pollInterval: 50 };
const BACKGROUND_POOL: PoolSettings = { concurrentJobs: 20, pollInterval: 100 };

function createQueuedTaskList(dependencies: Dependencies, pool: Task['pool']): TaskList {
  const taskList: TaskList = {};
  for (const task of queuedTasks.filter((task) => task.pool === pool)) {
    taskList[task.name] = (payload) => task.run(dependencies, payload as never);
  }
  return taskList;
}

/**
 * A periodic task enqueues its own next run. After downtime it therefore runs once, where
 * graphile-worker's cron would step through each missed minute.
 */
function createPeriodicTaskList(dependencies: Dependencies): TaskList {
  const taskList: TaskList = {};
  for (const task of periodicTasks) {
    taskList[task.name] = async () => {
      const runAt = addMilliseconds(dependencies.clock.now(), task.intervalMs);
      await enqueueTask(dependencies.database, task.name, {}, { runAt, key: task.name });
      await task.run(dependencies);
    };
  }
  return taskList;
}

export async function enqueuePeriodicTasks({
  database,
  clock,
}: Pick<Dependencies, 'database' | 'clock'>): Promise<void> {
  for (const { name } of periodicTasks) {
    await enqueueTask(database, name, {}, { runAt: clock.now(), key: name });
  }
}

export async function startWorker(dependencies: Dependencies): Promise<Worker> {
  const { database, logger } = dependencies;
  const identity: WorkerIdentity = { id: randomUUID(), poolIds: new Set() };
  const jobRunner = new JobRunner(dependencies, identity.id);
  await recordHeartbeat(database, identity);
  logger.info({ workerId: identity.id }, 'worker registered');
  await enqueuePeriodicTasks(dependencies);

  const poolController = new AbortController();
  const connections = createQueueConnections(dependencies);
  const context = { connections, logger, poolIds: identity.poolIds, signal: poolController.signal };
  const pools = [
    runTaskPool(
      context,
      { [PUBLISH_TASK_NAME]: (target) => jobRunner.publishDueJobs(target as PublishTarget) },
      PUBLISH_POOL,
    ),
    runTaskPool(context, createQueuedTaskList(dependencies, 'push'), BACKGROUND_POOL),
    runTaskPool(context, createQueuedTaskList(dependencies, 'mail'), BACKGROUND_POOL),
    runTaskPool(
      context,
      { ...createQueuedTaskList(dependencies, undefined), ...createPeriodicTaskList(dependencies) },
      BACKGROUND_POOL,
    ),
  ];
  const heartbeatController = new AbortController();
  const heartbeat = runHeartbeat(
    dependencies,
    identity,
    () => jobRunner.recoverJobs(),
    heartbeatController.signal,
  );

  return {
    async stop() {
      jobRunner.beginShutdown();
      poolController.abort();
      await Promise.all(pools);
      await connections.end();
      heartbeatController.abort();
      await heartbeat;
      // Otherwise the row stays, so that another worker unlocks the entries when it falls silent.
      if (identity.poolIds.size === 0) {
        await database.deleteFrom('workers').where('id', '=', identity.id).execute();
      }
    },
  };
}
