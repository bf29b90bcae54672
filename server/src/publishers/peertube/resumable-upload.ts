import { arrayBuffer } from 'node:stream/consumers';

import { MEGABYTE } from '@yonkoma/domain/common/limits';
import { z } from 'zod';

import type { MediaFile } from '../../assets/publish-media';
import { allowNotFound } from '../network-api';
import { PublishError } from '../publish-error';
import type { Attempt } from '../publisher';
import { remoteIdSchema, remoteLimitSchema } from '../reply-schemas';
import { POSTING_PERCENT, reportUploadProgress, UPLOAD_TIMEOUT_MS } from '../uploads';
import type { PeerTubeClient } from './api';

export interface Upload {
  client: PeerTubeClient;
  attempt: Attempt;
  file: MediaFile;
  uploadId: string;
}

/** `videoId` is set once the server has the whole file. */
export interface UploadState {
  receivedBytes: number;
  videoId: string | null;
}

const UPLOAD_PATH = '/videos/upload-resumable';
const PREFERRED_CHUNK_BYTES = 8 * MEGABYTE;
const MAX_CHUNK_BYTES = 64 * MEGABYTE;
const INCOMPLETE_STATUS = 308;

const chunkLimitsSchema = z.object({
  minChunkSize: remoteLimitSchema,
  maxChunkSize: remoteLimitSchema,
});
const configSchema = z.object({
  client: z.object({ videos: z.object({ resumableUpload: chunkLimitsSchema.optional() }) }),
});
const uploadReplySchema = z.object({ video: z.object({ shortUUID: remoteIdSchema }) }).nullable();

async function getChunkSize(client: PeerTubeClient): Promise<number> {
  const { body } = await client('/config', {}, configSchema);
  const { minChunkSize = 0, maxChunkSize = Infinity } = body.client.videos.resumableUpload ?? {};
  return Math.min(Math.max(PREFERRED_CHUNK_BYTES, minChunkSize), maxChunkSize, MAX_CHUNK_BYTES);
}

async function putRange(
  { client, attempt, file, uploadId }: Upload,
  range: string,
  body: Uint8Array<ArrayBuffer>,
  canComplete: boolean,
): Promise<UploadState> {
  const reply = await client(
    UPLOAD_PATH,
    {
      method: 'PUT',
      query: { upload_id: uploadId },
      headers: {
        'content-type': 'application/octet-stream',
        'content-range': `bytes ${range}/${file.sizeBytes}`,
      },
      body,
      timeoutMs: UPLOAD_TIMEOUT_MS,
      acceptedStatuses: [INCOMPLETE_STATUS],
      rejectionCode: 'media_rejected',
      ...(canComplete ? { sendFor: attempt } : { signal: attempt.signal }),
    },
    uploadReplySchema,
  );
  if (reply.body) return { receivedBytes: file.sizeBytes, videoId: reply.body.video.shortUUID };
  if (reply.status !== INCOMPLETE_STATUS) {
    throw new PublishError(
      'unexpected_reply',
      `upload reply names no video (status=${reply.status})`,
      { isOutcomeUnknown: canComplete },
    );
  }
  const lastByteIndex = /^bytes=0-(\d+)$/.exec(reply.headers.get('range') ?? '')?.[1];
  return { receivedBytes: lastByteIndex ? Number(lastByteIndex) + 1 : 0, videoId: null };
}

export async function createUpload(
  client: PeerTubeClient,
  file: MediaFile,
  metadata: object,
): Promise<string> {
  const headers = {
    'x-upload-content-length': String(file.sizeBytes),
    'x-upload-content-type': file.mimeType,
  };
  const reply = await client(UPLOAD_PATH, { headers, json: metadata }, z.unknown());
  const uploadId = /[?&]upload_id=([\w-]+)/.exec(reply.headers.get('location') ?? '')?.[1];
  if (!uploadId) throw new PublishError('unexpected_reply', 'Location header must hold upload_id');
  return uploadId;
}

/**
 * Returns null when the upload expired or completed. It counts as a send, because the server
 * creates the video if it turns out to have every byte.
 */
export function readUploadState(upload: Upload): Promise<UploadState | null> {
  return allowNotFound(putRange(upload, '*', new Uint8Array(), true));
}

/** Sends the rest of the file and returns the video's id. */
export async function finishUpload(upload: Upload, initialState: UploadState): Promise<string> {
  const { client, attempt, file } = upload;
  const chunkSize = await getChunkSize(client);
  let state = initialState;
  while (state.videoId === null) {
    const start = state.receivedBytes;
    const end = Math.min(start + chunkSize, file.sizeBytes) - 1;
    const isLastChunk = end === file.sizeBytes - 1;
    reportUploadProgress(attempt, start / file.sizeBytes);
    const chunk = new Uint8Array(await arrayBuffer(await file.read({ start, end })));
    if (isLastChunk) attempt.reportProgress('posting', POSTING_PERCENT);
    state = await putRange(upload, `${start}-${end}`, chunk, isLastChunk);
    if (
      state.videoId === null &&
      (state.receivedBytes <= start || state.receivedBytes >= file.sizeBytes)
    ) {
      const message = `upload offset is out of range (start=${start}, receivedBytes=${state.receivedBytes})`;
      throw new PublishError('unexpected_reply', message, { isOutcomeUnknown: isLastChunk });
    }
  }
  return state.videoId;
}
