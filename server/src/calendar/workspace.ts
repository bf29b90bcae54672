import { requireFound } from '@yonkoma/domain/common/errors';
import { sql } from 'kysely';

import type { Database, Transaction } from '../database/database';
import { prepareLookup } from '../database/prepared';

const queryTimeZone = prepareLookup((database, workspaceId) =>
  database.selectFrom('workspaces').select('timeZone').where('id', '=', workspaceId),
);

export async function getTimeZone(database: Database, workspaceId: string): Promise<string> {
  const [workspace] = await queryTimeZone(database, workspaceId);
  return requireFound(workspace, 'workspace').timeZone;
}

/** Serializes a workspace's bulk operations, so that two cannot take one slot or import one row. */
export async function lockPlanning(transaction: Transaction, workspaceId: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`planning:${workspaceId}`}, 0))`.execute(
    transaction,
  );
}
