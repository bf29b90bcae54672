import { Readable } from 'node:stream';

import type { AssetVariant } from '@yonkoma/domain/assets/schemas';
import { DomainError } from '@yonkoma/domain/common/errors';
import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';

import type { ByteRange } from '../storage/media-storage';
import { type FileDependencies, openAssetContent, openAssetThumbnail } from './asset-files';
import type { MediaFile } from './publish-media';
import type { AssetRow } from './tables';

const CACHE_MAX_AGE_SECONDS = 86_400;
const UNSATISFIABLE_RANGE = -1;

/** Returns undefined for a malformed header or several ranges, which HTTP lets a server ignore. */
function getRequestedRange(reply: FastifyReply, sizeBytes: number): ByteRange | undefined {
  const header = reply.request.headers.range;
  if (!header?.startsWith('bytes=')) return undefined;
  const ranges = parseRange(sizeBytes, header, { combine: true });
  if (ranges === UNSATISFIABLE_RANGE) {
    reply.header('content-range', `bytes */${sizeBytes}`);
    throw new DomainError(
      'range_not_satisfiable',
      `range must lie within the file (sizeBytes=${sizeBytes})`,
    );
  }
  return Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
}

export async function sendMediaFile(
  reply: FastifyReply,
  file: MediaFile,
  cacheScope: 'private' | 'public' = 'private',
): Promise<FastifyReply> {
  const range = getRequestedRange(reply, file.sizeBytes);
  const content = reply.request.method === 'HEAD' ? Readable.from([]) : await file.read(range);
  if (range)
    reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${file.sizeBytes}`);
  return reply
    .headers({
      'content-type': file.mimeType,
      'content-length': range ? range.end - range.start + 1 : file.sizeBytes,
      'accept-ranges': 'bytes',
      'cache-control': `${cacheScope}, max-age=${CACHE_MAX_AGE_SECONDS}`,
    })
    .send(content);
}

/** The caller has established that the request may read `asset`. */
export async function sendAssetMedia(
  dependencies: FileDependencies,
  reply: FastifyReply,
  asset: AssetRow,
  variant: AssetVariant,
): Promise<FastifyReply> {
  const openFile = variant === 'content' ? openAssetContent : openAssetThumbnail;
  return sendMediaFile(reply, await openFile(dependencies, asset));
}
