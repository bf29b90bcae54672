import { randomUUID } from 'node:crypto';

// A file's key is `<workspaceId>/<uploadId>/<fileName>`, and its first two segments are the asset's
// `storageKey`. One prefix therefore removes an asset's files, and another a whole workspace's.

export const ORIGINAL_FILE_NAME = 'original';
export const THUMBNAIL_FILE_NAME = 'thumbnail.jpeg';

const FILE_KEY_PATTERN = /^([\da-f-]{36}\/[\da-f-]{36})\/[^/]+$/;

/** Not the asset's id, which a client chooses: two uploads with one id must not share files. */
export function createStorageKey(workspaceId: string): string {
  return `${workspaceId}/${randomUUID()}`;
}

export function getFileKey(storageKey: string, fileName: string): string {
  return `${storageKey}/${fileName}`;
}

/** Returns undefined for a file that this server did not write, as in a shared bucket. */
export function findStorageKey(fileKey: string): string | undefined {
  return FILE_KEY_PATTERN.exec(fileKey)?.[1];
}
