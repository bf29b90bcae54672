import { DomainError } from '../common/errors';
import { MEGABYTE } from '../common/limits';
import type { MediaKind } from './schemas';

export const MAX_UPLOAD_BYTES: Record<MediaKind, number> = {
  image: 20 * MEGABYTE,
  video: 500 * MEGABYTE,
};
export const MAX_IMAGE_PIXELS = 100_000_000;

export function requireUploadSize(kind: MediaKind, sizeBytes: number): void {
  const limit = MAX_UPLOAD_BYTES[kind];
  if (sizeBytes <= limit) return;
  throw new DomainError(`${kind}_too_large`, `${kind} must be at most ${limit} bytes`, { limit });
}

export function requirePixelCount(width: number, height: number): void {
  if (width * height > MAX_IMAGE_PIXELS) {
    throw new DomainError(
      'image_too_many_pixels',
      `image must have at most ${MAX_IMAGE_PIXELS} pixels (width=${width}, height=${height})`,
      { limit: MAX_IMAGE_PIXELS },
    );
  }
}
