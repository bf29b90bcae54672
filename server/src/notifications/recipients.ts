import type { ActivityEvent } from '@yonkoma/domain/activity/schemas';
import { hasPermission } from '@yonkoma/domain/common/permissions';
import { sql } from 'kysely';

import type { Database } from '../database/database';
import type { NotifiedEventType } from './topics';

type Target = Pick<ActivityEvent, 'workspaceId' | 'targetId' | 'actorId' | 'details'>;

function findMembers(database: Database, workspaceId: string) {
  return database
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .innerJoin('workspaces', 'workspaces.id', 'memberships.workspaceId')
    .leftJoin('notification_preferences', 'notification_preferences.userId', 'users.id')
    .select(['users.id', 'email', 'locale', 'role', 'changes as preferenceChanges'])
    .select(['workspaceId', 'workspaces.name as workspaceName', 'timeZone'])
    .where('workspaceId', '=', workspaceId)
    .execute();
}

export type Recipient = Awaited<ReturnType<typeof findMembers>>[number];

function findWriters(database: Database, versionId: string) {
  return database
    .selectFrom('versions')
    .select(['authorId', 'submitterId'])
    .where('id', '=', versionId)
    .executeTakeFirst();
}

async function findCommenterIds(database: Database, versionId: string) {
  const comments = await database
    .selectFrom('comments')
    .select('authorId')
    .distinct()
    .where('versionId', '=', versionId)
    .execute();
  return comments.map(({ authorId }) => authorId);
}

async function findAuthorIdsUsingAsset(database: Database, assetId: string) {
  const versions = await database
    .selectFrom('versions')
    .select('authorId')
    .distinct()
    .where(sql<boolean>`"assetIds" @> array[${assetId}::uuid]`)
    .where('status', '<>', 'published')
    .execute();
  return versions.map(({ authorId }) => authorId);
}

async function findInterestedIds(
  database: Database,
  type: NotifiedEventType,
  { targetId, details }: Target,
  members: Recipient[],
): Promise<(string | null | undefined)[]> {
  const ownerId = members.find(({ role }) => role === 'owner')?.id;
  if (type === 'connection_expired') return [ownerId];
  if (type === 'asset_expiring') {
    return [ownerId, ...(await findAuthorIdsUsingAsset(database, targetId))];
  }
  if (type === 'version_submitted') {
    return members.filter(({ role }) => hasPermission(role, 'decide')).map(({ id }) => id);
  }
  const { authorId, submitterId } = (await findWriters(database, targetId)) ?? {};
  switch (type) {
    case 'publish_failed':
      return [ownerId, authorId];
    case 'manual_post_due': {
      const canPost = members.some(
        ({ id, role }) => id === authorId && hasPermission(role, 'edit'),
      );
      return [canPost ? authorId : ownerId];
    }
    case 'version_approved':
    case 'version_changes_requested':
      return [authorId, submitterId];
    case 'comment_added': {
      const mentionedIds = details.mentionedUserIds?.split(',') ?? [];
      return [authorId, ...mentionedIds, ...(await findCommenterIds(database, targetId))];
    }
  }
}

/** The distinct current members whom the event concerns, without the one who caused it. */
export async function findRecipients(
  database: Database,
  type: NotifiedEventType,
  target: Target,
): Promise<Recipient[]> {
  const members = await findMembers(database, target.workspaceId);
  const interestedIds = await findInterestedIds(database, type, target, members);
  return members.filter(({ id }) => id !== target.actorId && interestedIds.includes(id));
}
