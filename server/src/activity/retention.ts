import { getFlagFields, getRetentionCutoffs } from '@yonkoma/domain/activity/lifecycle';
import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../database/database';
import type { Dependencies } from '../dependencies';
import { enqueueFlagReminder } from '../notifications/flag-reminder';
import { IS_UNHANDLED_FAILURE } from './repository';

type RetentionDependencies = Pick<Dependencies, 'database' | 'config' | 'clock'>;

const BATCH_SIZE = 500;

/** Concurrent runs take different rows, so each event is flagged and reminded of once. */
function isInNextBatch(condition: RawBuilder<unknown>) {
  return sql<boolean>`id = any(array(
    select id from activity_events where ${condition} limit ${BATCH_SIZE} for update skip locked
  ))`;
}

async function flagFailures(dependencies: RetentionDependencies): Promise<number> {
  const now = dependencies.clock.now();
  const flag = getFlagFields(now);
  const { flagCutoff } = getRetentionCutoffs(now);
  const condition = sql`${IS_UNHANDLED_FAILURE} and "flaggedAt" is null and "createdAt" <= ${flagCutoff}`;
  return dependencies.database.transaction().execute(async (transaction) => {
    const events = await transaction
      .updateTable('activity_events')
      .set(flag)
      .where(isInNextBatch(condition))
      .returning('id')
      .execute();
    for (const { id } of events) {
      await enqueueFlagReminder(transaction, dependencies, id, flag.deleteAfter);
    }
    return events.length;
  });
}

async function deleteEvents(database: Database, condition: RawBuilder<unknown>): Promise<number> {
  const { numDeletedRows } = await database
    .deleteFrom('activity_events')
    .where(isInNextBatch(condition))
    .executeTakeFirstOrThrow();
  return Number(numDeletedRows);
}

async function runInBatches(runBatch: () => Promise<number>): Promise<void> {
  let rowCount = BATCH_SIZE;
  while (rowCount === BATCH_SIZE) rowCount = await runBatch();
}

/** An unhandled failure is deleted only by its `deleteAfter`, however old it is. */
export async function enforceRetention(dependencies: RetentionDependencies): Promise<void> {
  const { database, clock } = dependencies;
  const now = clock.now();
  const { deleteCutoff } = getRetentionCutoffs(now);
  await runInBatches(() => flagFailures(dependencies));
  await runInBatches(() =>
    deleteEvents(database, sql`${IS_UNHANDLED_FAILURE} and "deleteAfter" <= ${now}`),
  );
  await runInBatches(() =>
    deleteEvents(database, sql`not ${IS_UNHANDLED_FAILURE} and "createdAt" <= ${deleteCutoff}`),
  );
}
