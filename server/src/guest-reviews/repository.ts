import type { Instant } from '@yonkoma/domain/common/instants';
import type { InferResult } from 'kysely';

import type { Database } from '../database/database';
import { preparePageQuery } from '../database/paginate';

/** Selects links with the facts that `getGuestLinkStatus` needs and the names that a guest sees. */
export function selectGuestLinks(database: Database) {
  return database
    .selectFrom('guest_reviews')
    .innerJoin('campaigns', 'campaigns.id', 'guest_reviews.campaignId')
    .innerJoin('workspaces', 'workspaces.id', 'guest_reviews.workspaceId')
    .leftJoin('memberships as inviters', (join) =>
      join
        .onRef('inviters.workspaceId', '=', 'guest_reviews.workspaceId')
        .onRef('inviters.userId', '=', 'guest_reviews.inviterId'),
    )
    .selectAll('guest_reviews')
    .select((builder) => [
      'campaigns.name as campaignName',
      'workspaces.name as workspaceName',
      'workspaces.defaultLocale',
      'workspaces.timeZone',
      'inviters.role as inviterRole',
      builder
        .exists(
          builder
            .selectFrom('memberships')
            .innerJoin('users', 'users.id', 'memberships.userId')
            .select('users.id')
            .whereRef('memberships.workspaceId', '=', 'guest_reviews.workspaceId')
            .whereRef('users.email', '=', 'guest_reviews.email'),
        )
        .$castTo<boolean>()
        .as('isMemberAddress'),
    ]);
}

export type GuestLink = InferResult<ReturnType<typeof selectGuestLinks>>[number];

export const queryUnrevokedLinkPage = preparePageQuery(
  (database, campaignId) =>
    selectGuestLinks(database).where('campaignId', '=', campaignId).where('revokedAt', 'is', null),
  { instantColumn: 'guest_reviews.createdAt', idColumn: 'guest_reviews.id', direction: 'desc' },
);

export function revokeLinks(database: Database, now: Instant) {
  return database
    .updateTable('guest_reviews')
    .set({ revokedAt: now })
    .where('revokedAt', 'is', null);
}

/**
 * Revokes the unexpired links that a member sent, and any sent to their address, so that neither
 * kind works again after a later change of membership.
 */
export async function revokeMemberGuestLinks(
  database: Database,
  workspaceId: string,
  userId: string,
  now: Instant,
): Promise<void> {
  const memberEmail = database.selectFrom('users').select('email').where('id', '=', userId);
  await revokeLinks(database, now)
    .where('workspaceId', '=', workspaceId)
    .where('expiresAt', '>', now)
    .where((builder) => builder('inviterId', '=', userId).or('email', '=', memberEmail))
    .execute();
}

export function selectVersionsInReview(database: Database, campaignId: string) {
  return database
    .selectFrom('versions')
    .where('versions.campaignId', '=', campaignId)
    .where('versions.status', '=', 'in_review');
}

export function findVersionsInReview(database: Database, campaignId: string, limit: number) {
  return selectVersionsInReview(database, campaignId)
    .innerJoin('connections', 'connections.id', 'versions.connectionId')
    .selectAll('versions')
    .select(['connections.network', 'connections.preset', 'connections.displayName'])
    .orderBy('versions.submittedAt')
    .orderBy('versions.id')
    .limit(limit)
    .execute();
}

export type VersionInReview = Awaited<ReturnType<typeof findVersionsInReview>>[number];

/** The comments that the link's guest wrote, through this link or one that it replaced. */
export function findGuestComments(database: Database, { campaignId, email }: GuestLink) {
  return database
    .selectFrom('comments')
    .innerJoin('guest_reviews', 'guest_reviews.id', 'comments.guestReviewId')
    .innerJoin('versions', 'versions.id', 'comments.versionId')
    .select(['comments.versionId', 'comments.body', 'comments.createdAt'])
    .where('guest_reviews.campaignId', '=', campaignId)
    .where('guest_reviews.email', '=', email)
    .where('versions.campaignId', '=', campaignId)
    .where('versions.status', '=', 'in_review')
    .orderBy('comments.createdAt')
    .execute();
}

export type GuestComment = Awaited<ReturnType<typeof findGuestComments>>[number];
