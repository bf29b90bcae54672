import { createDirectoryStorage } from './directory-storage';
import type { MediaStorage } from './media-storage';
import type { S3Settings } from './s3-storage';

export type StorageSettings = { directory: string } | { s3: S3Settings };

/** The S3 SDK is loaded only when it is configured, because it is large in memory. */
export async function createMediaStorage(settings: StorageSettings): Promise<MediaStorage> {
  if ('directory' in settings) return createDirectoryStorage(settings.directory);
  const { createS3Storage } = await import('./s3-storage');
  return createS3Storage(settings.s3);
}
