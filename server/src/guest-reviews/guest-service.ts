import type { Asset } from '@yonkoma/domain/assets/schemas';
import { createCommentInputSchema } from '@yonkoma/domain/comments/schemas';
import { DomainError, requireFound } from '@yonkoma/domain/common/errors';
import { parseInput } from '@yonkoma/domain/common/parse-request';
import { idInputSchema } from '@yonkoma/domain/common/schemas';
import { getGuestLinkStatus } from '@yonkoma/domain/guest-reviews/status';
import { decisionInputSchema } from '@yonkoma/domain/versions/inputs';
import { decisionSchema } from '@yonkoma/domain/versions/schemas';
import { createStatusError } from '@yonkoma/domain/versions/transition';
import { z } from 'zod';

import { findAssets, getAsset } from '../assets/repository';
import { insertComment } from '../comments/service';
import type { Dependencies } from '../dependencies';
import { hashToken } from '../security/tokens';
import { lockVersionState } from '../versions/repository';
import { decideVersion } from '../versions/service';
import {
  findGuestComments,
  findVersionsInReview,
  type GuestComment,
  type GuestLink,
  selectGuestLinks,
  selectVersionsInReview,
  type VersionInReview,
} from './repository';

type GuestDependencies = Pick<Dependencies, 'database' | 'clock'>;

export const guestActionSchema = z.enum([...decisionSchema.options, 'comment']);
export type GuestAction = z.infer<typeof guestActionSchema>;

export const guestFormSchema = z.object({
  action: guestActionSchema,
  versionId: idInputSchema,
  revision: z.coerce.number(),
  /** Issued with the page, so that a form sent twice adds one comment. */
  commentId: idInputSchema,
  // A browser sends each line break as CRLF, although `maxlength` counts it once.
  text: z.string().transform((text) => text.replaceAll('\r\n', '\n')),
});
export type GuestForm = z.output<typeof guestFormSchema>;

/** All that a guest can see. */
export interface GuestView {
  versions: VersionInReview[];
  hasMoreVersions: boolean;
  assets: Asset[];
  comments: GuestComment[];
}

const MAX_VERSIONS_PER_PAGE = 25;

/** Returns the link of `token`, or throws the error that says why it does not work. */
export async function getActiveLink(
  { database, clock }: GuestDependencies,
  token: string,
): Promise<GuestLink> {
  const link = await selectGuestLinks(database)
    .where('tokenHash', '=', hashToken(token))
    .executeTakeFirst();
  if (!link) throw new DomainError('link_invalid', 'token matches no guest review');
  const status = getGuestLinkStatus(link, clock.now());
  if (status !== 'active') {
    throw new DomainError(`link_${status}`, `guest link is not active (status=${status})`);
  }
  return link;
}

export async function loadGuestView(
  { database }: GuestDependencies,
  link: GuestLink,
): Promise<GuestView> {
  const rows = await findVersionsInReview(database, link.campaignId, MAX_VERSIONS_PER_PAGE + 1);
  const versions = rows.slice(0, MAX_VERSIONS_PER_PAGE);
  const assetIds = [...new Set(versions.flatMap((version) => version.assetIds))];
  return {
    versions,
    hasMoreVersions: rows.length > versions.length,
    assets: await findAssets(database, link.workspaceId, assetIds),
    comments: await findGuestComments(database, link),
  };
}

/** A guest can load only the media of the campaign's versions that are in review. */
export async function getGuestAsset(
  { database }: GuestDependencies,
  link: GuestLink,
  assetId: string,
) {
  const version = await selectVersionsInReview(database, link.campaignId)
    .select('id')
    .where((builder) => builder('assetIds', '@>', builder.val([assetId])))
    .limit(1)
    .executeTakeFirst();
  requireFound(version, 'asset');
  return getAsset(database, link.workspaceId, assetId);
}

export function applyGuestForm(
  { database, clock }: GuestDependencies,
  { id: guestReviewId, guestName, campaignId }: GuestLink,
  { action, versionId, revision, commentId, text }: GuestForm,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { version } = await lockVersionState(transaction, versionId);
    if (version.campaignId !== campaignId) {
      throw new DomainError('not_found', `version does not exist (versionId=${versionId})`);
    }
    if (version.status !== 'in_review') throw createStatusError('guest review', version);

    if (action === 'comment') {
      const input = parseInput(createCommentInputSchema, { id: commentId, body: text });
      await insertComment(transaction, versionId, input, { guestName, guestReviewId }, clock.now());
    } else {
      const input = parseInput(decisionInputSchema, { decision: action, revision, note: text });
      await decideVersion(transaction, versionId, input, { guestName }, clock.now());
    }
  });
}
