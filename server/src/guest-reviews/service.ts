import { randomUUID } from 'node:crypto';

import { createPage } from '@yonkoma/domain/common/cursor';
import { DomainError, requireFound } from '@yonkoma/domain/common/errors';
import { addMilliseconds, DAY_MS, type Instant } from '@yonkoma/domain/common/instants';
import type { Actor } from '@yonkoma/domain/common/permissions';
import type { Page, PageQuery } from '@yonkoma/domain/common/schemas';
import type { GuestInviteInput, GuestReview } from '@yonkoma/domain/guest-reviews/schemas';
import { getGuestLinkStatus, GUEST_LINK_LIFETIME_DAYS } from '@yonkoma/domain/guest-reviews/status';

import { recordEvent } from '../activity/record-event';
import { lockCampaign } from '../campaigns/repository';
import type { Database, Transaction } from '../database/database';
import { requireReplay } from '../database/replay';
import type { Dependencies } from '../dependencies';
import { getTranslator } from '../i18n/translator';
import { enqueueMail } from '../mail/enqueue-mail';
import type { Mail } from '../mail/render-mail';
import { generateToken, hashToken } from '../security/tokens';
import { getGuestPagePath } from './paths';
import {
  type GuestLink,
  queryUnrevokedLinkPage,
  revokeLinks,
  selectGuestLinks,
} from './repository';

type ServiceDependencies = Pick<Dependencies, 'config' | 'database' | 'clock'>;

function toGuestReview(link: GuestLink, now: Instant): GuestReview {
  return { ...link, status: getGuestLinkStatus(link, now) };
}

function findLink(database: Database, id: string): Promise<GuestLink | undefined> {
  return selectGuestLinks(database).where('guest_reviews.id', '=', id).executeTakeFirst();
}

function recordGuestEvent(
  transaction: Transaction,
  type: 'guest_invited' | 'guest_revoked',
  link: GuestLink,
  actor: Actor,
  now: Instant,
) {
  return recordEvent(transaction, {
    workspaceId: link.workspaceId,
    type,
    targetType: 'campaign',
    targetId: link.campaignId,
    actorId: actor.userId,
    details: { targetName: link.campaignName, guestName: link.guestName },
    createdAt: now,
  });
}

function createInviteMail(link: GuestLink, url: string): Mail {
  const i18n = getTranslator(link.defaultLocale);
  const { campaignName, workspaceName } = link;
  return {
    to: link.email,
    locale: link.defaultLocale,
    subject: i18n._('{workspaceName} asks you to review {campaignName}', {
      workspaceName,
      campaignName,
    }),
    paragraphs: [
      i18n._('Read each post, then approve it or request changes. You need no account.'),
    ],
    action: { label: i18n._('Review posts'), link: url },
    footnote: i18n._(
      '{dayCount, plural, one {This link works for # day.} other {This link works for # days.}} Anyone who has it can approve in your name, so don’t forward it.',
      { dayCount: GUEST_LINK_LIFETIME_DAYS },
    ),
  };
}

export async function listGuestReviews(
  { database, clock }: ServiceDependencies,
  campaignId: string,
  query: PageQuery,
): Promise<Page<GuestReview>> {
  const links = await queryUnrevokedLinkPage(database, campaignId, query);
  const reviews = links.map((link) => toGuestReview(link, clock.now()));
  return createPage(reviews, query.limit, ({ createdAt, id }) => ({ instant: createdAt, id }));
}

/** The token leaves the server only in the e-mail, so that no member can use the link. */
export function inviteGuest(
  dependencies: ServiceDependencies,
  campaignId: string,
  { id = randomUUID(), guestName, email }: GuestInviteInput,
  actor: Actor,
): Promise<GuestReview> {
  const { config, database, clock } = dependencies;
  const now = clock.now();
  return database.transaction().execute(async (transaction) => {
    await lockCampaign(transaction, campaignId);
    const existingLink = await findLink(transaction, id);
    if (existingLink) {
      requireReplay(id, existingLink.campaignId === campaignId);
      return toGuestReview(existingLink, now);
    }

    await revokeLinks(transaction, now)
      .where('campaignId', '=', campaignId)
      .where('email', '=', email)
      .execute();
    const token = generateToken();
    await transaction
      .insertInto('guest_reviews')
      .values({
        id,
        workspaceId: actor.workspaceId,
        campaignId,
        inviterId: actor.userId,
        guestName,
        email,
        tokenHash: hashToken(token),
        createdAt: now,
        expiresAt: addMilliseconds(now, GUEST_LINK_LIFETIME_DAYS * DAY_MS),
      })
      .execute();
    const link = requireFound(await findLink(transaction, id), 'guest review');
    if (link.isMemberAddress) {
      throw new DomainError(
        'guest_is_member',
        'email must not belong to a member of the workspace',
      );
    }

    const mail = createInviteMail(link, `${config.publicUrl}${getGuestPagePath(token)}`);
    await enqueueMail(transaction, dependencies, mail);
    await recordGuestEvent(transaction, 'guest_invited', link, actor, now);
    return toGuestReview(link, now);
  });
}

export function revokeGuestReview(
  { database, clock }: ServiceDependencies,
  id: string,
  actor: Actor,
): Promise<void> {
  const now = clock.now();
  return database.transaction().execute(async (transaction) => {
    const { numUpdatedRows } = await revokeLinks(transaction, now)
      .where('id', '=', id)
      .executeTakeFirstOrThrow();
    if (numUpdatedRows === 0n) return;
    const link = requireFound(await findLink(transaction, id), 'guest review');
    await recordGuestEvent(transaction, 'guest_revoked', link, actor, now);
  });
}
