import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

import { addMilliseconds } from '@yonkoma/domain/common/instants';
import { Logger, run, type Runner, type TaskList, type WorkerEvents } from 'graphile-worker';
import pg from 'pg';

import type { Dependencies } from '../dependencies';
import { JobRunner, type PublishTarget } from '../jobs/job-runner';
import { PUBLISH_TASK_NAME } from '../jobs/save-job';
import { periodicTasks, queuedTasks } from '../task-registry';
import { recordHeartbeat, runHeartbeat, type WorkerIdentity } from './heartbeat';
import { enqueueTask, type Task } from './tasks';

export interface Worker {
  /** Takes no further work and waits for the running tasks to finish. */
  stop(): Promise<void>;
}

interface PoolSettings {
  concurrentJobs: number;
  /** How late a task can start when the worker is idle, in milliseconds. */
  pollInterval: number;
}

/** A slot serves one connection and mostly waits for its network, so slots are cheap. */
const PUBLISH_POOL: PoolSettings = { concurrentJobs: 1_000, pollInterval: 50 };
const BACKGROUND_POOL: PoolSettings = { concurrentJobs: 20, pollInterval: 100 };

/** A process takes entries in batches of at most this size, so several processes share a burst. */
const MAX_BATCH_SIZE = 100;

/** Each of the three pools keeps one of these connections to listen for new entries. */
const QUEUE_CONNECTION_COUNT = 8;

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

function createQueueConnections({ config, logger }: Dependencies): pg.Pool {
  const pool = new pg.Pool({ connectionString: config.databaseUrl, max: QUEUE_CONNECTION_COUNT });
  const logError = (error: Error) => logger.error({ err: error }, 'queue connection failed');
  return pool.on('error', logError).on('connect', (client) => client.on('error', logError));
}

export async function startWorker(dependencies: Dependencies): Promise<Worker> {
  const { database, logger } = dependencies;
  const identity: WorkerIdentity = { id: randomUUID(), poolIds: [] };
  const jobRunner = new JobRunner(dependencies, identity.id);
  const pgPool = createQueueConnections(dependencies);

  async function startPool(taskList: TaskList, settings: PoolSettings): Promise<Runner> {
    const events = new EventEmitter() as WorkerEvents;
    events.on('pool:create', ({ workerPool }) => identity.poolIds.push(workerPool.id));
    const runner = await run({
      taskList,
      pgPool,
      events,
      crontab: '',
      noHandleSignals: true,
      logger: new Logger(
        () => (level, message) => logger[String(level) === 'error' ? 'error' : 'debug'](message),
      ),
      preset: {
        worker: {
          ...settings,
          localQueue: { size: Math.min(settings.concurrentJobs, MAX_BATCH_SIZE) },
          completeJobBatchDelay: 0,
          failJobBatchDelay: 0,
          useNodeTime: true,
        },
      },
    });
    await recordHeartbeat(database, identity);
    return runner;
  }

  await recordHeartbeat(database, identity);
  await enqueuePeriodicTasks(dependencies);
  const runners = [
    await startPool(
      { [PUBLISH_TASK_NAME]: (target) => jobRunner.publishDueJobs(target as PublishTarget) },
      PUBLISH_POOL,
    ),
    await startPool(createQueuedTaskList(dependencies, 'push'), BACKGROUND_POOL),
    await startPool(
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
      await Promise.all(runners.map((runner) => runner.stop()));
      heartbeatController.abort();
      await heartbeat;
      await database.deleteFrom('workers').where('id', '=', identity.id).execute();
      await pgPool.end();
    },
  };
}
