import { extname } from 'node:path';

import type { Instant } from '@yonkoma/domain/common/instants';
import type { Connection } from '@yonkoma/domain/connections/schemas';
import type { Version } from '@yonkoma/domain/versions/schemas';
import { z } from 'zod';

import { findRecentPost } from '../look-up';
import { allowNotFound, type NetworkApi } from '../network-api';
import { waitUntilProcessed } from '../processing';
import { PublishError } from '../publish-error';
import type { Attempt, MetricsReader, Publisher } from '../publisher';
import { remoteCountSchema, remoteIdSchema, remoteInstantSchema } from '../reply-schemas';
import { POSTING_PERCENT } from '../uploads';
import { openPeerTubeClient, type PeerTubeClient } from './api';
import { createUpload, finishUpload, readUploadState } from './resumable-upload';

interface Session {
  client: PeerTubeClient;
  version: Version;
  connection: Connection;
  attempt: Attempt;
}

const PAGE_SIZE = 50;
const PUBLIC_PRIVACY = 1;
const PUBLISHED_STATE = 1;
const FAILED_STATES = [7, 8];

const listedVideoSchema = z
  .object({
    shortUUID: remoteIdSchema,
    name: z.string(),
    createdAt: remoteInstantSchema,
    channel: z.object({ id: z.int() }),
  })
  .transform((video) => ({ ...video, id: video.shortUUID }));
const videoListSchema = z
  .object({ data: z.array(listedVideoSchema) })
  .transform(({ data }) => data);
const videoSchema = z.object({
  state: z.object({ id: z.int() }),
  blacklisted: z.boolean().nullish(),
});

async function findVideoByTitle(
  { client, version, connection, attempt }: Session,
  since: Instant,
): Promise<string | null> {
  const video = await findRecentPost<z.output<typeof listedVideoSchema>>({
    claimPost: attempt.claimPost,
    since,
    pageSize: PAGE_SIZE,
    readPage(seenVideos) {
      const query = {
        sort: '-createdAt',
        start: String(seenVideos.length),
        count: String(PAGE_SIZE),
      };
      return client('/users/me/videos', { query }, videoListSchema);
    },
    isMatch: ({ name, channel }) =>
      name.trim() === version.title.trim() && String(channel.id) === connection.externalId,
  });
  return video?.id ?? null;
}

/** Returns the id of the video that an earlier attempt created, or else uploads it. */
async function findOrUploadVideo(session: Session): Promise<string> {
  const { client, version, connection, attempt } = session;
  const { unsettledSince, checkpoint } = attempt;
  if (unsettledSince && checkpoint.postId) return String(checkpoint.postId);

  const file = await attempt.media[0]?.openFile();
  if (!file)
    throw new PublishError('media_unavailable', `version has no video (versionId=${version.id})`);
  if (checkpoint.uploadId) {
    const upload = { client, attempt, file, uploadId: String(checkpoint.uploadId) };
    // An incomplete upload proves that there is no video, whatever others have the same title.
    const state = await readUploadState(upload);
    if (state?.videoId) return state.videoId;
    // The outcome stays unsettled, because a delayed request can still complete the upload.
    if (state) return finishUpload(upload, state);
    const videoId = unsettledSince && (await findVideoByTitle(session, unsettledSince));
    if (videoId) return videoId;
    await attempt.recordAbsent();
  }

  const uploadId = await createUpload(client, file, {
    // The server derives the upload's id from the file name, which versions must not share.
    filename: attempt.idempotencyKey + extname(file.fileName),
    name: version.title,
    channelId: Number(connection.externalId),
    privacy: PUBLIC_PRIVACY,
    waitTranscoding: true,
    ...(version.text.trim() && { description: version.text }),
  });
  await attempt.saveCheckpoint({ uploadId });
  return finishUpload({ client, attempt, file, uploadId }, { receivedBytes: 0, videoId: null });
}

/** Returns false when the server could not process the video, which is then deleted. */
async function waitForTranscoding({ client, attempt }: Session, videoId: string): Promise<boolean> {
  const path = `/videos/${videoId}`;
  let hasFailed = false;
  await waitUntilProcessed(async () => {
    const reply = await allowNotFound(client(path, {}, videoSchema));
    if (!reply)
      throw new PublishError(
        'outcome_unknown',
        `uploaded video no longer exists (videoId=${videoId})`,
      );
    if (reply.body.blacklisted)
      throw new PublishError('held_for_moderation', `video is blocked (videoId=${videoId})`);
    hasFailed = FAILED_STATES.includes(reply.body.state.id);
    return hasFailed || reply.body.state.id === PUBLISHED_STATE;
  }, attempt.signal);
  if (hasFailed) await client(path, { method: 'DELETE' }, z.unknown());
  return !hasFailed;
}

export function createPeerTubePublisher(api: NetworkApi): Publisher {
  return {
    async publish(version, connection, attempt) {
      const client = await openPeerTubeClient(api, connection, attempt.credentials);
      const session = { client, version, connection, attempt };
      const videoId = await findOrUploadVideo(session);
      await attempt.saveCheckpoint({ postId: videoId });
      attempt.reportProgress('posting', POSTING_PERCENT);

      // From here the video goes live without us, so any failure leaves the outcome unsettled.
      const isPublished = await waitForTranscoding(session, videoId).catch((error: unknown) => {
        throw error instanceof PublishError ? error.withOutcomeUnknown(true) : error;
      });
      if (isPublished) return { url: `${connection.serverUrl}/w/${videoId}`, externalId: videoId };
      await attempt.recordAbsent();
      await attempt.saveCheckpoint({});
      throw new PublishError(
        'media_rejected',
        `server could not transcode the video (videoId=${videoId})`,
      );
    },
  };
}

export function createPeerTubeMetricsReader(api: NetworkApi): MetricsReader {
  const countsSchema = z.object({ views: remoteCountSchema, likes: remoteCountSchema });
  return {
    async readMetrics({ externalId }, connection, credentials) {
      const client = await openPeerTubeClient(api, connection, credentials);
      const reply = await allowNotFound(client(`/videos/${externalId}`, {}, countsSchema));
      return reply && { reach: reply.body.views, reactions: reply.body.likes, clicks: null };
    },
  };
}
