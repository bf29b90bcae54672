import { createMediaTypeError, getMimeTypeKind } from '@yonkoma/domain/assets/media-types';
import type { MediaKind } from '@yonkoma/domain/assets/schemas';
import { DomainError } from '@yonkoma/domain/common/errors';
import { fileTypeFromBuffer } from 'file-type';

export interface MediaType {
  kind: MediaKind;
  mimeType: string;
}

/** The sample size that file-type documents as sufficient. */
export const TYPE_SAMPLE_BYTES = 4_100;

export async function findMediaType(bytes: Buffer): Promise<MediaType | null> {
  const mimeType = (await fileTypeFromBuffer(bytes))?.mime ?? null;
  const kind = getMimeTypeKind(mimeType);
  return kind && mimeType ? { kind, mimeType } : null;
}

export async function requireMediaType(bytes: Buffer): Promise<MediaType> {
  const mediaType = await findMediaType(bytes);
  if (mediaType) return mediaType;
  throw createMediaTypeError(bytes.subarray(0, TYPE_SAMPLE_BYTES).includes('<svg'));
}

export function createCorruptMediaError(cause: string): DomainError {
  return new DomainError('media_corrupt', `file is truncated or corrupt (${cause})`);
}
