import { sql } from 'kysely';
import { pino } from 'pino';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createTemporaryDatabase } from '../../../dev/databases';
import { createDatabase } from './database';
import { createMigrator, migrateDatabase } from './migrate';

const ID = "'00000000-0000-4000-8000-000000000001'";

/** One row in each table that a later migration alters, in the column order of migration 009. */
const RELEASED_ROWS = {
  users: `${ID}, 'mika@example.com', 'Mika', 'hash', now(), 'en', 'standard', now()`,
  workspaces: `${ID}, 'Northlight Studio', ${ID}, 'en', 'UTC', null, now()`,
  connections: `${ID}, ${ID}, 'manual', 'x', 'feed', 'Page', '', null, 'active', 280, '{}', now()`,
  brands: `${ID}, ${ID}, 'Emberlark', '{}', '{}', null, '', '[]', now()`,
  campaigns: `${ID}, ${ID}, ${ID}, 'Launch', 'Title', 'Body', '{}', ${ID}, now()`,
  versions: `${ID}, ${ID}, ${ID}, ${ID}, 'Text', '', '{}', '{}', 'approved', 1, ${ID}, ${ID}, ${ID},
    now(), null, null, null, null, null, now(), now()`,
  approvals: `${ID}, ${ID}, ${ID}, null, 'approved', 1, '', now()`,
  snapshots: `${ID}, ${ID}, 'submission', 1, 'Text', '', '{}', '{}', ${ID}, now()`,
  comments: `${ID}, ${ID}, ${ID}, ${ID}, null, null, 'Good.', '{}', false, now()`,
  activity_events: `${ID}, ${ID}, 'publish_failed', 'version', ${ID}, ${ID}, '{}', true, '{}', true,
    ${ID}, null, null, null, now()`,
  guest_reviews: `${ID}, ${ID}, ${ID}, ${ID}, 'Clara', 'clara@example.com', 'hash', now(), now(), null`,
};

let temporaryDatabase;
let database;
let rowsBeforeMigration;

async function readRowsByTable() {
  const entries = Object.keys(RELEASED_ROWS).map(async (table) => [
    table,
    await database.selectFrom(table).selectAll().executeTakeFirstOrThrow(),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

beforeAll(async () => {
  temporaryDatabase = await createTemporaryDatabase();
  database = createDatabase(temporaryDatabase.url, pino({ level: 'error' }));
  await createMigrator(database).migrateTo('009-filter-indexes');
  for (const [table, values] of Object.entries(RELEASED_ROWS)) {
    await sql.raw(`insert into ${table} values (${values})`).execute(database);
  }
  rowsBeforeMigration = await readRowsByTable();
  await migrateDatabase(database, temporaryDatabase.url);
});

afterAll(async () => {
  await database.destroy();
  await temporaryDatabase.drop();
});

test('keeps every value of a database at migration 009', async () => {
  expect(await readRowsByTable()).toMatchObject(rowsBeforeMigration);
});

test('indexes each foreign key', async () => {
  const { rows } = await sql`
    select conname from pg_constraint
    where contype = 'f' and connamespace = 'public'::regnamespace and not exists (
      select from pg_index where indrelid = conrelid and indkey[0] = conkey[1] and indpred is null
    )`.execute(database);
  expect(rows).toEqual([]);
});
