import type { Instant } from '@yonkoma/domain/common/instants';
import { MAX_PAGE_SIZE } from '@yonkoma/domain/common/limits';
import type { Connection } from '@yonkoma/domain/connections/schemas';
import type { SlotSchedule } from '@yonkoma/domain/slots/free-slots';
import type { Slot } from '@yonkoma/domain/slots/schemas';
import { sql } from 'kysely';

import type { Database, Transaction } from '../database/database';
import { compileQuery, prepareLookup } from '../database/prepared';

export const listSlots = prepareLookup<Slot>((database, connectionId) =>
  database
    .selectFrom('posting_slots')
    .select(['weekday', 'time'])
    .where('connectionId', '=', connectionId)
    .orderBy('weekday')
    .orderBy('time'),
);

export async function replaceSlots(
  transaction: Transaction,
  connectionId: string,
  slots: Slot[],
): Promise<void> {
  await transaction.deleteFrom('posting_slots').where('connectionId', '=', connectionId).execute();
  if (slots.length === 0) return;
  await transaction
    .insertInto('posting_slots')
    .values(slots.map((slot) => ({ ...slot, connectionId })))
    .execute();
}

const querySchedules = compileQuery(
  (database, { connectionIds, now }: { connectionIds: string[]; now: Instant }) =>
    database
      .selectFrom('connections')
      .selectAll()
      .select([
        sql<Slot[]>`array(
          select json_build_object('weekday', weekday, 'time', time)
          from posting_slots where "connectionId" = connections.id)`.as('slots'),
        sql<Date[]>`array(
          select "scheduledAt" from versions
          where "connectionId" = connections.id and status = 'scheduled' and "scheduledAt" > ${now})`.as(
          'occupiedDates',
        ),
      ])
      .where(sql<boolean>`id = any(${connectionIds})`)
      .orderBy('createdAt'),
);

export async function listSchedules(
  database: Database,
  connectionIds: string[],
  now: Instant,
): Promise<(SlotSchedule & { connection: Connection })[]> {
  const rows = await querySchedules(database, { connectionIds, now });
  return rows.map(({ slots, occupiedDates, ...connection }) => ({
    connection,
    slots,
    occupiedInstants: occupiedDates.map((date) => date.toISOString()),
  }));
}

export function selectApprovedVersions(database: Database, campaignId: string) {
  return database
    .selectFrom('versions')
    .selectAll()
    .where('campaignId', '=', campaignId)
    .where('status', '=', 'approved')
    .orderBy('createdAt')
    .orderBy('id')
    .limit(MAX_PAGE_SIZE);
}

export const listApprovedVersions = prepareLookup(selectApprovedVersions);
