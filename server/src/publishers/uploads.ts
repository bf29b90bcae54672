import { randomUUID } from 'node:crypto';
import type { Readable } from 'node:stream';
import { ReadableStream } from 'node:stream/web';

import { MINUTE_MS } from '@yonkoma/domain/common/instants';
import type { Connection } from '@yonkoma/domain/connections/schemas';
import { getDestinationRules } from '@yonkoma/domain/validation/destination-rules';

import type { ImageLimits, MediaFile, PublishMedia } from '../assets/publish-media';
import type { NetworkRequest } from './network-api';
import type { Attempt } from './publisher';

export const UPLOAD_TIMEOUT_MS = 10 * MINUTE_MS;

/** An attempt's progress runs from here to `UPLOADED_PERCENT` while it uploads. */
const STARTED_PERCENT = 5;
const UPLOADED_PERCENT = 80;
export const POSTING_PERCENT = 90;

export function reportUploadProgress(attempt: Attempt, fraction: number): void {
  attempt.reportProgress(
    'uploading',
    Math.round(STARTED_PERCENT + fraction * (UPLOADED_PERCENT - STARTED_PERCENT)),
  );
}

export function getImageLimits(connection: Connection): ImageLimits {
  const { imageMimeTypes, maxImageBytes, maxImagePixels } = getDestinationRules(connection).media;
  return { mimeTypes: imageMimeTypes, maxBytes: maxImageBytes, maxPixels: maxImagePixels };
}

/** The ids of the uploads that earlier attempts completed, in the order of `attempt.media`. */
export function getUploadedIds({ checkpoint }: Attempt): string[] {
  return checkpoint.mediaIds ? String(checkpoint.mediaIds).split(',') : [];
}

/**
 * Uploads the media that `reusableIds` does not cover, saving each id so that a later attempt need
 * not upload it again. Returns the ids of all of it.
 */
export async function uploadRemainingMedia(
  attempt: Attempt,
  reusableIds: string[],
  upload: (media: PublishMedia, onProgress: (fraction: number) => void) => Promise<string>,
): Promise<string[]> {
  const mediaIds = [...reusableIds];
  for (const media of attempt.media.slice(mediaIds.length)) {
    const onProgress = (fraction: number) =>
      reportUploadProgress(attempt, (mediaIds.length + fraction) / attempt.media.length);
    onProgress(0);
    mediaIds.push(await upload(media, onProgress));
    await attempt.saveCheckpoint({ mediaIds: mediaIds.join() });
  }
  return mediaIds;
}

type UploadRequest = Pick<NetworkRequest, 'headers' | 'body' | 'timeoutMs' | 'rejectionCode'>;

/**
 * Calls `send` with a multipart body that streams `file`. `FormData` takes only a `Blob`, which
 * would hold a whole video in memory.
 */
export async function sendMultipart<Result>(
  fields: Record<string, string>,
  file: MediaFile,
  onProgress: (fraction: number) => void,
  send: (request: UploadRequest) => Promise<Result>,
): Promise<Result> {
  const boundary = randomUUID();
  const beginPart = (name: string) =>
    `--${boundary}\r\nContent-Disposition: form-data; name="${name}"`;
  const head = Buffer.from(
    Object.entries(fields)
      .map(([name, value]) => `${beginPart(name)}\r\n\r\n${value}\r\n`)
      .join('') +
      `${beginPart('file')}; filename="${encodeURIComponent(file.fileName)}"\r\nContent-Type: ${file.mimeType}\r\n\r\n`,
  );
  const tail = Buffer.from(`\r\n--${boundary}--\r\n`);

  async function* generateChunks(content: Readable) {
    yield head;
    let sentBytes = 0;
    for await (const chunk of content as AsyncIterable<Buffer>) {
      yield chunk;
      sentBytes += chunk.length;
      onProgress(sentBytes / file.sizeBytes);
    }
    yield tail;
  }

  const content = await file.read();
  try {
    return await send({
      headers: {
        'content-type': `multipart/form-data; boundary=${boundary}`,
        'content-length': String(head.length + file.sizeBytes + tail.length),
      },
      body: ReadableStream.from(generateChunks(content)) as globalThis.ReadableStream,
      timeoutMs: UPLOAD_TIMEOUT_MS,
      rejectionCode: 'media_rejected',
    });
  } finally {
    content.destroy();
  }
}
