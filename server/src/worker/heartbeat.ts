import { setTimeout } from 'node:timers/promises';

import { SECOND_MS } from '@yonkoma/domain/common/instants';
import { sql } from 'kysely';

import type { Database } from '../database/database';
import type { Dependencies } from '../dependencies';

const HEARTBEAT_INTERVAL_MS = 2 * SECOND_MS;
const OUTAGE_THRESHOLD_MS = 20 * SECOND_MS;

/** A worker that is silent for this long counts as dead. */
const SILENCE_LIMIT = sql`interval '30 seconds'`;

export interface WorkerIdentity {
  id: string;
  /** The ids under which graphile-worker locks this worker's queue entries. */
  poolIds: Set<string>;
}

export async function recordHeartbeat(
  database: Database,
  { id, poolIds }: WorkerIdentity,
): Promise<void> {
  const columns = { poolIds: [...poolIds], seenAt: sql<string>`now()` };
  await database
    .insertInto('workers')
    .values({ id, ...columns })
    .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
    .execute();
}

/**
 * Without this, graphile-worker keeps a dead worker's queue entries locked for four hours. It
 * unlocks every pool that no live worker names, since a worker can die before it names its pool.
 */
async function removeSilentWorkers(database: Database): Promise<void> {
  await sql`
    with removed as (delete from workers where "seenAt" < now() - ${SILENCE_LIMIT} returning id)
    select graphile_worker.force_unlock_workers(array(
      select locked_by from graphile_worker.jobs where locked_by is not null
      except select unnest("poolIds") from workers where id not in (select id from removed)
    ))
    where exists (select from removed)
  `.execute(database);
}

/**
 * Reports that this worker is alive and recovers after those that are not, until `signal` aborts.
 * The two run apart, so that a long recovery cannot make this worker look dead.
 */
export async function runHeartbeat(
  { database, logger }: Pick<Dependencies, 'database' | 'logger'>,
  worker: WorkerIdentity,
  recoverJobs: () => Promise<void>,
  signal: AbortSignal,
): Promise<void> {
  async function repeatAction(action: () => Promise<void>, failureMessage: string): Promise<void> {
    while (!signal.aborted) {
      await action().catch((error: unknown) => logger.error({ err: error }, failureMessage));
      await setTimeout(HEARTBEAT_INTERVAL_MS, undefined, { signal }).catch(() => {});
    }
  }

  let lastBeatTime = performance.now();
  async function sendHeartbeat(): Promise<void> {
    await recordHeartbeat(database, worker);
    // A database outage silences every worker, so after one the others get time to report again.
    const isAfterOutage = performance.now() - lastBeatTime > OUTAGE_THRESHOLD_MS;
    lastBeatTime = performance.now();
    if (!isAfterOutage) await removeSilentWorkers(database);
  }

  await Promise.all([
    repeatAction(sendHeartbeat, 'heartbeat failed'),
    repeatAction(recoverJobs, 'job recovery failed'),
  ]);
}
