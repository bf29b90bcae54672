import fc from 'fast-check';
import { sql } from 'kysely';
import { pino } from 'pino';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createTemporaryDatabase } from '../../../dev/databases';
import { createDatabase } from './database';

let temporaryDatabase;
let database;

beforeAll(async () => {
  temporaryDatabase = await createTemporaryDatabase();
  const url = new URL(temporaryDatabase.url);
  url.searchParams.set('options', '-c timezone=Asia/Kolkata -c datestyle=German');
  database = createDatabase(url.href, pino({ level: 'silent' }));
});

afterAll(async () => {
  await database.destroy();
  await temporaryDatabase.drop();
});

async function selectInstant(text) {
  const { rows } = await sql`select ${text}::timestamptz as instant`.execute(database);
  return rows[0].instant;
}

test("an instant is read as it was written, whatever the server's time zone and date style", async () => {
  const dates = fc.date({ min: new Date('1970'), max: new Date('9999'), noInvalidDate: true });
  await fc.assert(
    fc.asyncProperty(dates, async (date) => {
      expect(await selectInstant(date.toISOString())).toBe(date.toISOString());
    }),
    { seed: 1 },
  );
});

test.each([
  ['2027-01-10T07:42:00Z', '2027-01-10T07:42:00.000Z'],
  ['2027-01-10T07:42:00.5Z', '2027-01-10T07:42:00.500Z'],
  ['2027-01-10T07:42:00.123999Z', '2027-01-10T07:42:00.123Z'],
])('%s is read with three fraction digits', async (text, expected) => {
  expect(await selectInstant(text)).toBe(expected);
});
