import type { Instant } from '@yonkoma/domain/common/instants';
import {
  DEFAULT_PREFERENCES,
  type Device,
  type PreferenceChanges,
  type Preferences,
} from '@yonkoma/domain/notifications/schemas';
import { sql } from 'kysely';

import type { Database } from '../database/database';
import { prepareLookup } from '../database/prepared';

/** A token moves to the session that registered it last, so a shared phone gets one user's pushes. */
export async function saveDevice(
  database: Database,
  sessionTokenHash: string,
  { platform, token }: Device,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await transaction
      .selectFrom('sessions')
      .select('tokenHash')
      .where('tokenHash', '=', sessionTokenHash)
      .forNoKeyUpdate()
      .execute();
    await transaction
      .deleteFrom('devices')
      .where('sessionTokenHash', '=', sessionTokenHash)
      .execute();
    await transaction
      .insertInto('devices')
      .values({ platform, token, sessionTokenHash })
      .onConflict((conflict) =>
        conflict.column('token').doUpdateSet({ platform, sessionTokenHash }),
      )
      .execute();
  });
}

export function findDevices(database: Database, userId: string, now: Instant): Promise<Device[]> {
  return database
    .selectFrom('devices')
    .innerJoin('sessions', 'sessions.tokenHash', 'devices.sessionTokenHash')
    .select(['platform', 'token'])
    .where('userId', '=', userId)
    .where('expiresAt', '>', now)
    .execute();
}

export async function deleteDevice(database: Database, token: string): Promise<void> {
  await database.deleteFrom('devices').where('token', '=', token).execute();
}

const queryPreferenceChanges = prepareLookup((database, userId) =>
  database.selectFrom('notification_preferences').select('changes').where('userId', '=', userId),
);

export async function getPreferences(database: Database, userId: string): Promise<Preferences> {
  const [row] = await queryPreferenceChanges(database, userId);
  return { ...DEFAULT_PREFERENCES, ...row?.changes };
}

export async function updatePreferences(
  database: Database,
  userId: string,
  changes: PreferenceChanges,
): Promise<Preferences> {
  await database
    .insertInto('notification_preferences')
    .values({ userId, changes })
    .onConflict((conflict) =>
      conflict
        .column('userId')
        .doUpdateSet({ changes: sql`notification_preferences.changes || excluded.changes` }),
    )
    .execute();
  return getPreferences(database, userId);
}
