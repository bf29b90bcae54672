import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND_MS } from '@yonkoma/domain/common/instants';
import { Logger, runTaskList, type TaskList, type WorkerEvents } from 'graphile-worker';
import pg from 'pg';

import { KEEP_ALIVE_OPTIONS } from '../database/database';
import type { Dependencies } from '../dependencies';

export interface PoolSettings {
  concurrentJobs: number;
  /** How late a task can start when the worker is idle, in milliseconds. */
  pollInterval: number;
}

export interface PoolContext extends Pick<Dependencies, 'logger'> {
  /** From `createQueueConnections`. */
  connections: pg.Pool;
  /** The ids under which this worker may hold locks on queue entries. */
  poolIds: Set<string>;
  /** Aborted to take no further task. */
  signal: AbortSignal;
}

/** A process takes entries in batches of at most this size, so several processes share a burst. */
const MAX_BATCH_SIZE = 100;

/** Each of the four task pools keeps one of these to listen for new entries. */
const CONNECTION_COUNT = 9;

const RECONNECT_INTERVAL_MS = SECOND_MS;
const FIRST_FETCH_TIMEOUT_MS = 10 * SECOND_MS;

/**
 * Starts a graphile-worker pool. `ended` resolves on `signal`, or once the pool is unreliable: it
 * shuts itself down when it cannot complete an entry, it keeps entries locked when the reply to a
 * fetch is lost, and it never fetches if its first query fails.
 */
function startPool(
  { connections, logger, signal }: PoolContext,
  taskList: TaskList,
  settings: PoolSettings,
) {
  const events = new EventEmitter() as WorkerEvents;
  const pool = runTaskList(
    {
      events,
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
    },
    taskList,
    connections,
  );
  pool.promise.catch((error: unknown) => logger.error({ err: error }, 'task pool failed'));

  const ended = new Promise<void>((resolve) => {
    const firstFetchTimer = setTimeout(endPool, FIRST_FETCH_TIMEOUT_MS);
    function endPool(): void {
      clearTimeout(firstFetchTimer);
      signal.removeEventListener('abort', endPool);
      (connections as EventEmitter).off('connectionLost', endPool);
      resolve();
    }
    events.once('localQueue:getJobs:complete', () => clearTimeout(firstFetchTimer));
    events.once('pool:gracefulShutdown', endPool);
    signal.addEventListener('abort', endPool);
    (connections as EventEmitter).once('connectionLost', endPool);
  });
  return { pool, ended };
}

/** The pool emits `connectionLost` for idle and busy connections alike. */
export function createQueueConnections({
  config,
  logger,
}: Pick<Dependencies, 'config' | 'logger'>): pg.Pool {
  const connections = new pg.Pool({
    connectionString: config.databaseUrl,
    max: CONNECTION_COUNT,
    ...KEEP_ALIVE_OPTIONS,
  });
  function reportError(error: Error): void {
    logger.error({ err: error }, 'queue connection failed');
    connections.emit('connectionLost');
  }
  return connections
    .on('error', reportError)
    .on('connect', (client) => client.on('error', reportError));
}

/** Runs `taskList` until `signal` aborts and its tasks have finished, across database outages. */
export async function runTaskPool(
  context: PoolContext,
  taskList: TaskList,
  settings: PoolSettings,
): Promise<void> {
  const { connections, poolIds, signal } = context;
  const drainingPools = new Set<Promise<void>>();

  /** Resolves to false when the query has not succeeded and the worker is stopping. */
  async function retryQuery(text: string, values?: unknown[]): Promise<boolean> {
    for (;;) {
      try {
        await connections.query(text, values);
        return true;
      } catch {
        if (signal.aborted) return false;
        await sleep(RECONNECT_INTERVAL_MS);
      }
    }
  }

  async function drainPool({ pool }: ReturnType<typeof startPool>): Promise<void> {
    // A rejection here also rejects `pool.promise`, which logs it.
    await Promise.allSettled([pool.gracefulShutdown()]);
    const isUnlocked = await retryQuery('select graphile_worker.force_unlock_workers($1)', [
      [pool.id],
    ]);
    if (isUnlocked) poolIds.delete(pool.id);
  }

  while (!signal.aborted) {
    const current = startPool(context, taskList, settings);
    poolIds.add(current.pool.id);
    await current.ended;
    // The next pool does not wait for this one's tasks, which can take as long as an upload.
    const draining = drainPool(current).finally(() => drainingPools.delete(draining));
    drainingPools.add(draining);
    await retryQuery('select 1');
  }
  await Promise.all(drainingPools);
}
