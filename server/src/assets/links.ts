import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { findMediaType, TYPE_SAMPLE_BYTES } from '@yonkoma/domain/assets/formats/detect-media-type';
import { findMimeType } from '@yonkoma/domain/assets/media-types';
import { getLinkPath } from '@yonkoma/domain/assets/link-url';
import type { Asset, MediaKind } from '@yonkoma/domain/assets/schemas';
import { MAX_UPLOAD_BYTES, requireUploadSize } from '@yonkoma/domain/assets/upload-limits';
import { DomainError } from '@yonkoma/domain/common/errors';
import { MINUTE_MS, SECOND_MS } from '@yonkoma/domain/common/instants';

import type { OutboundFetch } from '../http/outbound-fetch';
import type { ByteRange } from '../storage/media-storage';

const PROBE_TIMEOUT_MS = 8 * SECOND_MS;
const TRANSFER_TIMEOUT_MS: Record<MediaKind, number> = { image: MINUTE_MS, video: 30 * MINUTE_MS };
/** Sites answer these to any program, so they do not show that a page is gone. */
const BOT_REFUSAL_STATUSES = [401, 403, 429];

function createLinkError(cause: unknown): DomainError {
  return new DomainError('link_unreachable', `sourceUrl cannot be read (${String(cause)})`);
}

function requestLink(
  outboundFetch: OutboundFetch,
  url: string,
  timeoutMs: number,
  range?: ByteRange,
): Promise<Response> {
  // Without compression, Content-Length and ranges count the bytes that the body yields.
  const headers = {
    'accept-encoding': 'identity',
    ...(range && { range: `bytes=${range.start}-${range.end}` }),
  };
  return outboundFetch(url, { headers, signal: AbortSignal.timeout(timeoutMs) });
}

async function openLink(
  outboundFetch: OutboundFetch,
  url: string,
  kind: MediaKind,
  range?: ByteRange,
): Promise<Response> {
  const response = await requestLink(outboundFetch, url, TRANSFER_TIMEOUT_MS[kind], range).catch(
    (error: unknown) => {
      throw createLinkError(error);
    },
  );
  if (response.ok) return response;
  await response.body?.cancel();
  throw createLinkError(`status=${response.status}`);
}

/** Yields the body's bytes from offset `start` to `end`, both inclusive, and reads no further. */
async function* readBody(
  response: Response,
  start: number,
  end: number,
): AsyncGenerator<Uint8Array> {
  let offset = 0;
  try {
    for await (const chunk of (response.body ?? []) as AsyncIterable<Uint8Array>) {
      yield chunk.subarray(Math.max(start - offset, 0), end + 1 - offset);
      offset += chunk.length;
      if (offset > end) return;
    }
  } catch (error) {
    throw createLinkError(error);
  }
}

function getContentLength(response: Response): number | null {
  const length = Number(response.headers.get('content-length'));
  return Number.isSafeInteger(length) && length > 0 ? length : null;
}

/** Requests the first bytes of a link, to learn whether it answers and what it leads to. */
export async function probeLink(
  outboundFetch: OutboundFetch,
  url: string,
): Promise<Pick<Asset, 'isLinkBroken'> & Partial<Pick<Asset, 'mimeType' | 'sizeBytes'>>> {
  try {
    const response = await requestLink(outboundFetch, url, PROBE_TIMEOUT_MS);
    const sample = await buffer(readBody(response, 0, TYPE_SAMPLE_BYTES));
    if (!response.ok) {
      const isPage = findMimeType(getLinkPath(url)) === null;
      return { isLinkBroken: !(isPage && BOT_REFUSAL_STATUSES.includes(response.status)) };
    }
    const mimeType = findMediaType(sample)?.mimeType ?? null;
    return {
      isLinkBroken: false,
      mimeType,
      sizeBytes: mimeType ? getContentLength(response) : null,
    };
  } catch {
    return { isLinkBroken: true };
  }
}

/** The image is held in memory only, within the limit of an uploaded one. */
export async function downloadLinkedImage(
  outboundFetch: OutboundFetch,
  url: string,
): Promise<Buffer> {
  const response = await openLink(outboundFetch, url, 'image');
  const bytes = await buffer(readBody(response, 0, MAX_UPLOAD_BYTES.image));
  requireUploadSize('image', bytes.length);
  return bytes;
}

export async function measureLinkedVideo(
  outboundFetch: OutboundFetch,
  url: string,
): Promise<number> {
  const response = await openLink(outboundFetch, url, 'video');
  let sizeBytes = getContentLength(response) ?? 0;
  if (sizeBytes > 0) await response.body?.cancel();
  else
    for await (const chunk of readBody(response, 0, MAX_UPLOAD_BYTES.video))
      sizeBytes += chunk.length;
  requireUploadSize('video', sizeBytes);
  return sizeBytes;
}

export async function streamLinkedVideo(
  outboundFetch: OutboundFetch,
  url: string,
  range: ByteRange,
): Promise<Readable> {
  const response = await openLink(outboundFetch, url, 'video', range);
  // A source that ignores Range answers 200 with the whole file.
  const bodyOffset = response.status === 206 ? range.start : 0;
  const chunks = readBody(response, range.start - bodyOffset, range.end - bodyOffset);
  return Readable.from(chunks, { objectMode: false });
}
