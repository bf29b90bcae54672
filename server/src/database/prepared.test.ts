import { sql } from 'kysely';
import { pino } from 'pino';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createTemporaryDatabase } from '../../../dev/databases';
import { createDatabase, type Database } from './database';
import { executePrepared, prepareQuery } from './prepared';

let temporaryDatabase: Awaited<ReturnType<typeof createTemporaryDatabase>>;
let database: Database;

beforeAll(async () => {
  temporaryDatabase = await createTemporaryDatabase();
  database = createDatabase(temporaryDatabase.url, pino({ level: 'silent' }));
});

afterAll(async () => {
  await database.destroy();
  await temporaryDatabase.drop();
});

test('a prepared query takes the values of each call', async () => {
  const joinText = prepareQuery((builder, { left, right }: { left: string; right: string }) =>
    builder.selectNoFrom(sql<string>`${left}::text || ${'-'} || ${right}::text`.as('text')),
  );

  expect(await joinText(database, { left: 'a', right: 'b' })).toEqual([{ text: 'a-b' }]);
  expect(await joinText(database, { left: 'c', right: 'd' })).toEqual([{ text: 'c-d' }]);
});

test('a statement that a migration made stale fails once and then works', async () => {
  const selectAll = () => executePrepared(database, sql`select * from samples`.compile(database));
  await sql`create table samples as select 1 as first`.execute(database);
  await selectAll();
  await sql`alter table samples add column second integer`.execute(database);

  await expect(selectAll()).rejects.toThrow('cached plan must not change result type');
  expect((await selectAll()).rows).toEqual([{ first: 1, second: null }]);
});
