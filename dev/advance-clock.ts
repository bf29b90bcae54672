import { setTimeout } from 'node:timers/promises';

import { addMilliseconds, type Instant, MINUTE_MS } from '@yonkoma/domain/common/instants';
import type { Database } from '@yonkoma/server/database/database';
import { periodicTasks } from '@yonkoma/server/task-registry';
import { enqueuePeriodicTasks } from '@yonkoma/server/worker/start-worker';
import { sql } from 'kysely';

import type { AdjustableClock } from './adjustable-clock';

interface ClockDependencies {
  database: Database;
  clock: AdjustableClock;
}

const IDLE_POLL_INTERVAL_MS = 20;
const IDLE_TIMEOUT_MS = 120_000;

/** Resolves when no task is running or due. */
export async function waitUntilIdle({ database, clock }: ClockDependencies): Promise<void> {
  const deadline = performance.now() + IDLE_TIMEOUT_MS;
  while (performance.now() < deadline) {
    const { rows } = await sql`
      select 1 from graphile_worker.jobs
      where locked_at is not null or (run_at <= ${clock.now()} and attempts < max_attempts)
      limit 1`.execute(database);
    if (rows.length === 0) return;
    await setTimeout(IDLE_POLL_INTERVAL_MS);
  }
  throw new Error(`worker did not become idle (timeoutMs=${IDLE_TIMEOUT_MS})`);
}

async function findNextRunTime(database: Database): Promise<Instant | null> {
  const periodicTaskNames = periodicTasks.map(({ name }) => name);
  const { rows } = await sql<{ runAt: Instant | null }>`
    select min(run_at) as "runAt" from graphile_worker.jobs
    where attempts < max_attempts and task_identifier <> all(${periodicTaskNames})`.execute(
    database,
  );
  return rows[0]?.runAt ?? null;
}

/** Steps through the tasks that fall due within `minutes`, then runs each periodic task. */
export async function advanceClock(
  dependencies: ClockDependencies,
  minutes: number,
): Promise<void> {
  const { database, clock } = dependencies;
  const targetTime = addMilliseconds(clock.now(), minutes * MINUTE_MS);
  const moveForward = (instant: Instant) => {
    if (instant > clock.now()) clock.setTime(instant);
  };
  for (;;) {
    await waitUntilIdle(dependencies);
    const nextRunTime = await findNextRunTime(database);
    if (nextRunTime === null || nextRunTime > targetTime) break;
    moveForward(nextRunTime);
  }
  moveForward(targetTime);
  await enqueuePeriodicTasks(dependencies);
  await waitUntilIdle(dependencies);
}
