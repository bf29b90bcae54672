import type { Instant } from '@yonkoma/domain/common/instants';
import { webUrlInputSchema } from '@yonkoma/domain/common/schemas';
import type { Connection } from '@yonkoma/domain/connections/schemas';
import { z } from 'zod';

import { findRecentPost, hasSameIds } from '../look-up';
import { allowNotFound, type NetworkApi } from '../network-api';
import { waitUntilProcessed } from '../processing';
import { hasFailureCode } from '../publish-error';
import type { Attempt, MetricsReader, Publisher } from '../publisher';
import { remoteCountSchema, remoteIdSchema, remoteInstantSchema } from '../reply-schemas';
import {
  getImageLimits,
  getUploadedIds,
  POSTING_PERCENT,
  sendMultipart,
  uploadRemainingMedia,
} from '../uploads';
import { mastodonCredentialsSchema } from './api';
import { isRenderingOf } from './status-text';

interface Session {
  api: NetworkApi;
  connection: Connection;
  accessToken: string;
  attempt: Attempt;
}

const PAGE_SIZE = 40;
const MEDIA_READY_STATUS = 200;

const mediaSchema = z.object({ id: remoteIdSchema });
const statusSchema = z.object({
  id: remoteIdSchema,
  url: webUrlInputSchema.nullable().catch(null),
});
const listedStatusSchema = statusSchema
  .extend({
    created_at: remoteInstantSchema,
    content: z.string(),
    /** The source text, which GoToSocial adds because it may render Markdown. */
    text: z.string().nullish(),
    media_attachments: z.array(mediaSchema).default([]),
  })
  .transform((status) => ({ ...status, createdAt: status.created_at }));

function findStatus(
  { api, connection, accessToken, attempt }: Session,
  text: string,
  since: Instant,
  claimPost: Attempt['claimPost'],
) {
  const mediaIds = getUploadedIds(attempt);
  const url = `${connection.serverUrl}/api/v1/accounts/${connection.externalId}/statuses`;
  return findRecentPost<z.output<typeof listedStatusSchema>>({
    claimPost,
    since,
    pageSize: PAGE_SIZE,
    readPage(seenStatuses) {
      const lastId = seenStatuses.at(-1)?.id;
      const query = {
        limit: String(PAGE_SIZE),
        exclude_reblogs: 'true',
        ...(lastId && { max_id: lastId }),
      };
      return api({ url, query, accessToken }, z.array(listedStatusSchema));
    },
    // An upload can be attached only once, so its id identifies the status whatever the text is.
    isMatch: (status) =>
      hasSameIds(
        status.media_attachments.map(({ id }) => id),
        mediaIds,
      ) &&
      (mediaIds.length > 0 ||
        status.text?.trim() === text.trim() ||
        isRenderingOf(status.content, text)),
  });
}

function readMedia({ api, connection, accessToken }: Session, mediaId: string) {
  const url = `${connection.serverUrl}/api/v1/media/${mediaId}`;
  return api({ url, accessToken, rejectionCode: 'media_rejected' }, z.unknown());
}

/** Earlier uploads are dropped after a day, or if processing failed; those are uploaded again. */
async function findReusableIds(session: Session): Promise<string[]> {
  const mediaIds = getUploadedIds(session.attempt);
  try {
    for (const mediaId of mediaIds) {
      if (!(await allowNotFound(readMedia(session, mediaId)))) return [];
    }
    return mediaIds;
  } catch (error) {
    if (hasFailureCode(error, 'media_rejected')) return [];
    throw error;
  }
}

async function uploadMedia(session: Session): Promise<string[]> {
  const { api, connection, accessToken, attempt } = session;
  const { signal } = attempt;
  const readyIds = new Set<string>();
  const mediaIds = await uploadRemainingMedia(
    attempt,
    await findReusableIds(session),
    async (media, onProgress) => {
      const file = await media.openFile(getImageLimits(connection));
      const { status, body } = await sendMultipart(
        { description: media.altText },
        file,
        onProgress,
        (request) =>
          api(
            { ...request, url: `${connection.serverUrl}/api/v2/media`, accessToken, signal },
            mediaSchema,
          ),
      );
      if (status === MEDIA_READY_STATUS) readyIds.add(body.id);
      return body.id;
    },
  );
  for (const mediaId of mediaIds.filter((id) => !readyIds.has(id))) {
    await waitUntilProcessed(
      async () => (await readMedia(session, mediaId)).status === MEDIA_READY_STATUS,
      signal,
    );
  }
  return mediaIds;
}

export function createMastodonPublisher(api: NetworkApi): Publisher {
  return {
    async publish({ text }, connection, attempt) {
      const { accessToken } = await attempt.credentials.read(mastodonCredentialsSchema);
      const session = { api, connection, accessToken, attempt };
      let idempotencyKey = String(attempt.checkpoint.idempotencyKey ?? attempt.idempotencyKey);
      // The idempotency key alone is not enough: it lasts an hour, and GoToSocial ignores it.
      if (attempt.unsettledSince) {
        const status = await findStatus(session, text, attempt.unsettledSince, async (postId) => {
          if (await attempt.claimPost(postId)) return true;
          // An identical version may have taken the status that this key made and would return.
          idempotencyKey = `${attempt.idempotencyKey}:${postId}`;
          await attempt.saveCheckpoint({ ...attempt.checkpoint, idempotencyKey });
          return false;
        });
        if (status) return { url: status.url, externalId: status.id };
        await attempt.recordAbsent();
      }
      const mediaIds = await uploadMedia(session);
      attempt.reportProgress('posting', POSTING_PERCENT);
      const { body: status } = await api(
        {
          url: `${connection.serverUrl}/api/v1/statuses`,
          accessToken,
          headers: { 'idempotency-key': idempotencyKey },
          json: { status: text, media_ids: mediaIds, visibility: 'public' },
          sendFor: attempt,
        },
        statusSchema,
      );
      return { url: status.url, externalId: status.id };
    },
  };
}

export function createMastodonMetricsReader(api: NetworkApi): MetricsReader {
  const countsSchema = z.object({ favourites_count: remoteCountSchema });
  return {
    async readMetrics({ externalId }, { serverUrl }, credentials) {
      const { accessToken } = await credentials.read(mastodonCredentialsSchema);
      const reply = await allowNotFound(
        api({ url: `${serverUrl}/api/v1/statuses/${externalId}`, accessToken }, countsSchema),
      );
      return reply && { reach: null, reactions: reply.body.favourites_count, clicks: null };
    },
  };
}
