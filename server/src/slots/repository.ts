import type { Instant } from '@yonkoma/domain/common/instants';
import { MAX_PAGE_SIZE } from '@yonkoma/domain/common/limits';
import type { Connection } from '@yonkoma/domain/connections/schemas';
import type { SlotSchedule } from '@yonkoma/domain/slots/free-slots';
import type { Slot } from '@yonkoma/domain/slots/schemas';

import type { Database, Transaction } from '../database/database';

export function listSlots(database: Database, connectionId: string): Promise<Slot[]> {
  return database
    .selectFrom('posting_slots')
    .select(['weekday', 'time'])
    .where('connectionId', '=', connectionId)
    .orderBy('weekday')
    .orderBy('time')
    .execute();
}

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

export async function listSchedules(
  database: Database,
  connectionIds: string[],
  now: Instant,
): Promise<(SlotSchedule & { connection: Connection })[]> {
  if (connectionIds.length === 0) return [];
  const connections = await database
    .selectFrom('connections')
    .selectAll()
    .where('id', 'in', connectionIds)
    .orderBy('createdAt')
    .execute();
  const slots = await database
    .selectFrom('posting_slots')
    .selectAll()
    .where('connectionId', 'in', connectionIds)
    .execute();
  const scheduledVersions = await database
    .selectFrom('versions')
    .select(['connectionId', 'scheduledAt'])
    .where('connectionId', 'in', connectionIds)
    .where('status', '=', 'scheduled')
    .where('scheduledAt', '>', now)
    .execute();
  return connections.map((connection) => ({
    connection,
    slots: slots.filter(({ connectionId }) => connectionId === connection.id),
    occupiedInstants: scheduledVersions
      .filter(({ connectionId }) => connectionId === connection.id)
      .flatMap(({ scheduledAt }) => scheduledAt ?? []),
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
