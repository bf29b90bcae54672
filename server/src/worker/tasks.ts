import type { Instant } from '@yonkoma/domain/common/instants';
import { sql } from 'kysely';

import type { Database } from '../database/database';
import type { Dependencies } from '../dependencies';

/** Delivery is at least once, so running a task twice must be harmless. */
export interface Task<Payload = never> {
  name: string;
  /** Pushes and e-mails have slots of their own, so that an outage of one stalls no other task. */
  pool?: 'push' | 'mail';
  run(dependencies: Dependencies, payload: Payload): Promise<void>;
}

export interface PeriodicTask {
  name: string;
  intervalMs: number;
  run(dependencies: Dependencies): Promise<void>;
}

export interface TaskGroup {
  queuedTasks?: Task[];
  periodicTasks?: PeriodicTask[];
}

interface EnqueueOptions {
  runAt: Instant;
  /** Enqueueing a key again replaces its pending entry. */
  key?: string;
  /** Lower runs first; the default is 0. */
  priority?: number;
}

/** Pass a transaction to commit the task together with the change that causes it. */
export async function enqueueTask(
  database: Database,
  name: string,
  payload: object,
  { runAt, key, priority = 0 }: EnqueueOptions,
): Promise<void> {
  await sql`select graphile_worker.add_job(
    ${name}, ${JSON.stringify(payload)}::json,
    run_at => ${runAt}::timestamptz, job_key => ${key ?? null}::text, priority => ${priority}::integer
  )`.execute(database);
}
