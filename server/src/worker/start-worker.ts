import { addMilliseconds } from '@yonkoma/domain/common/instants';
import { Logger, run, type TaskList } from 'graphile-worker';

import type { Dependencies } from '../dependencies';
import { periodicTasks, queuedTasks } from '../task-registry';
import { enqueueTask } from './tasks';

export interface Worker {
  /** Waits for the running tasks to finish. */
  stop(): Promise<void>;
}

/**
 * A periodic task enqueues its own next run. After downtime it therefore runs once, where
 * graphile-worker's cron would step through each missed minute.
 */
function createTaskList(dependencies: Dependencies): TaskList {
  const taskList: TaskList = {};
  for (const task of queuedTasks) {
    taskList[task.name] = (payload) => task.run(dependencies, payload as never);
  }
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
  const { config, logger } = dependencies;
  await enqueuePeriodicTasks(dependencies);
  const runner = await run({
    taskList: createTaskList(dependencies),
    crontab: '',
    noHandleSignals: true,
    logger: new Logger(
      () => (level, message) => (level === 'error' ? logger.error(message) : logger.debug(message)),
    ),
    preset: {
      worker: {
        connectionString: config.databaseUrl,
        maxPoolSize: 8,
        concurrentJobs: 200,
        pollInterval: 100,
        localQueue: { size: 201 },
        completeJobBatchDelay: 0,
        failJobBatchDelay: 0,
        useNodeTime: true,
      },
    },
  });
  return { stop: () => runner.stop() };
}
