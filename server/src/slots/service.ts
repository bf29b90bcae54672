import { requireFound } from '@yonkoma/domain/common/errors';
import type { Instant } from '@yonkoma/domain/common/instants';
import type { Actor } from '@yonkoma/domain/common/permissions';
import { assignTimes } from '@yonkoma/domain/slots/assign-times';
import { createSlotsEvent } from '@yonkoma/domain/slots/events';
import {
  findFreeSlots,
  normalizeSlots,
  OFFERED_SLOT_COUNT,
} from '@yonkoma/domain/slots/free-slots';
import type { Assignment, Slot } from '@yonkoma/domain/slots/schemas';
import type { Version } from '@yonkoma/domain/versions/schemas';

import { recordEvent } from '../activity/record-event';
import { findAssets } from '../assets/repository';
import { getTimeZone, lockPlanning } from '../calendar/workspace';
import { lockCampaign } from '../campaigns/repository';
import type { Database, Transaction } from '../database/database';
import { scheduleVersion } from '../versions/service';
import {
  listApprovedVersions,
  listSchedules,
  replaceSlots,
  selectApprovedVersions,
} from './repository';

export async function saveSlots(
  transaction: Transaction,
  connectionId: string,
  slots: Slot[],
  actor: Actor,
  now: Instant,
): Promise<Slot[]> {
  const connection = await transaction
    .selectFrom('connections')
    .select(['id', 'displayName'])
    .where('id', '=', connectionId)
    .forNoKeyUpdate()
    .executeTakeFirst();
  await recordEvent(
    transaction,
    createSlotsEvent(requireFound(connection, 'connection'), actor, now),
  );
  const normalizedSlots = normalizeSlots(slots);
  await replaceSlots(transaction, connectionId, normalizedSlots);
  return normalizedSlots;
}

export async function listFreeSlots(
  database: Database,
  connectionId: string,
  actor: Actor,
  now: Instant,
): Promise<Instant[]> {
  const [schedule] = await listSchedules(database, [connectionId], now);
  const timeZone = await getTimeZone(database, actor.workspaceId);
  return findFreeSlots(requireFound(schedule, 'connection'), OFFERED_SLOT_COUNT, timeZone, now);
}

async function loadAssignments(
  database: Database,
  versions: Version[],
  workspaceId: string,
  now: Instant,
): Promise<Assignment[]> {
  return assignTimes(versions, {
    schedules: await listSchedules(
      database,
      versions.map((version) => version.connectionId),
      now,
    ),
    assets: await findAssets(database, workspaceId, [
      ...new Set(versions.flatMap((version) => version.assetIds)),
    ]),
    timeZone: await getTimeZone(database, workspaceId),
    now,
  });
}

export async function previewScheduleAll(
  database: Database,
  campaignId: string,
  actor: Actor,
  now: Instant,
): Promise<Assignment[]> {
  const versions = await listApprovedVersions(database, campaignId);
  return loadAssignments(database, versions, actor.workspaceId, now);
}

/** Those of `versionIds` that are no longer approved are left as they are, so a replay is harmless. */
export async function scheduleAll(
  transaction: Transaction,
  campaignId: string,
  versionIds: string[],
  actor: Actor,
  now: Instant,
): Promise<Assignment[]> {
  await lockPlanning(transaction, actor.workspaceId);
  await lockCampaign(transaction, campaignId);
  const versions = await selectApprovedVersions(transaction, campaignId)
    .where('id', 'in', versionIds)
    .forNoKeyUpdate()
    .execute();
  const assignments = await loadAssignments(transaction, versions, actor.workspaceId, now);
  for (const { id, scheduledAt } of assignments) {
    if (scheduledAt) await scheduleVersion(transaction, id, scheduledAt, actor, now);
  }
  return assignments;
}
