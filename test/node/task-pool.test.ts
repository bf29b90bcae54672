import { SECOND_MS, systemClock } from '@yonkoma/domain/common/instants';
import { createDatabase } from '@yonkoma/server/database/database';
import { migrateDatabase } from '@yonkoma/server/database/migrate';
import { createQueueConnections, runTaskPool } from '@yonkoma/server/worker/task-pool';
import { enqueueTask } from '@yonkoma/server/worker/tasks';
import { pino } from 'pino';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';

import { startTcpProxy } from '../../bench/faults/tcp-proxy';
import { createTemporaryDatabase } from '../../dev/databases';

const OUTAGE_MS = 500;
const WAIT_OPTIONS = { timeout: 40 * SECOND_MS };
const logger = pino({ level: 'silent' });

let temporaryDatabase;
let database;
let proxy;

beforeAll(async () => {
  temporaryDatabase = await createTemporaryDatabase();
  database = createDatabase(temporaryDatabase.url, logger);
  await migrateDatabase(database, temporaryDatabase.url);
  proxy = await startTcpProxy(temporaryDatabase.url, 5432);
});
afterAll(async () => {
  proxy.close();
  await database.destroy();
  await temporaryDatabase.drop();
});

/** Runs `task` in a pool behind the proxy, and enqueues it once. */
function startPoolWithTask(name, task) {
  const controller = new AbortController();
  const connections = createQueueConnections({ config: { databaseUrl: proxy.url }, logger });
  const context = { connections, logger, poolIds: new Set(), signal: controller.signal };
  const pool = runTaskPool(context, { [name]: task }, { concurrentJobs: 2, pollInterval: 50 });
  onTestFinished(async () => {
    controller.abort();
    await pool;
    await connections.end();
  });
  return enqueueTask(database, name, {}, { runAt: systemClock.now() });
}

test('a task whose completion is lost in a database outage runs again', async () => {
  const task = vi.fn().mockImplementationOnce(() => void proxy.simulateOutage(OUTAGE_MS));
  await startPoolWithTask('completed_in_outage', task);
  await expect.poll(() => task.mock.calls.length, WAIT_OPTIONS).toBe(2);
});

test('a pool that starts during a database outage runs tasks after it', async () => {
  const task = vi.fn();
  void proxy.simulateOutage(OUTAGE_MS);
  await startPoolWithTask('started_in_outage', task);
  await expect.poll(() => task.mock.calls.length, WAIT_OPTIONS).toBe(1);
});
