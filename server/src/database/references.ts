import { sql } from 'kysely';

import type { Database } from './database';
import type { Tables } from './tables';

/** A column that holds a deleted record's id, and what happens to the rows that hold it. */
export type Reference = {
  [Table in keyof Tables]: {
    table: Table;
    column: keyof Tables[Table] & string;
    action: 'delete' | 'set_null';
  };
}[keyof Tables];

/** `blocked` means that rows are left and the batch could change none of them. */
type BatchResult = 'cleared' | 'partial' | 'blocked';

/**
 * Applies `action` to at most `limit` rows that refer to `id`. Locked rows are left for a later
 * batch, so that a batch cannot deadlock with an edit.
 */
export async function clearReferences(
  database: Database,
  { table, column, action }: Reference,
  id: string,
  limit: number,
): Promise<BatchResult> {
  const referringRows = sql`select ctid from ${sql.table(table)} where ${sql.ref(column)} = ${id}`;
  const change =
    action === 'delete'
      ? sql`delete from ${sql.table(table)}`
      : sql`update ${sql.table(table)} set ${sql.ref(column)} = null`;
  const batch = sql`${referringRows} limit ${limit} for update skip locked`;
  const { numAffectedRows } = await sql`${change} where ctid = any(array(${batch}))`.execute(
    database,
  );
  const { rows } = await sql`${referringRows} limit 1`.execute(database);
  if (rows.length === 0) return 'cleared';
  return numAffectedRows === 0n ? 'blocked' : 'partial';
}
