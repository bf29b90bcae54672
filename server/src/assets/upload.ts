import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';

import { createUploadAsset } from '@yonkoma/domain/assets/create';
import { removeVideoLocation } from '@yonkoma/domain/assets/formats/video-location';
import type { Asset, MediaProperties } from '@yonkoma/domain/assets/schemas';
import type { Actor } from '@yonkoma/domain/common/permissions';

import type { Dependencies } from '../dependencies';
import type { FileContent } from '../storage/media-storage';
import { createPoster, createThumbnail, normalizeImage } from './formats/image';
import { toRandomAccessFile } from './formats/random-access-file';
import { readVideoProperties } from './formats/video';
import { removeUnreferencedFiles } from './orphans';
import type { ReceivedUpload } from './receive-upload';
import { addAsset, removeFiles } from './service';
import {
  createStorageKey,
  getFileKey,
  ORIGINAL_FILE_NAME,
  THUMBNAIL_FILE_NAME,
} from './storage-keys';

interface PreparedMedia {
  properties: MediaProperties;
  thumbnail: Buffer;
  readOriginal: () => FileContent;
}

async function prepareImage({ file }: ReceivedUpload): Promise<PreparedMedia> {
  const { bytes, ...properties } = await normalizeImage(
    await buffer(file.createReadStream({ start: 0 })),
  );
  return {
    properties: { ...properties, sizeBytes: bytes.length, durationSeconds: null },
    thumbnail: await createThumbnail(bytes),
    readOriginal: () => bytes,
  };
}

async function prepareVideo(upload: ReceivedUpload): Promise<PreparedMedia> {
  const { file, mimeType, sizeBytes, thumbnail } = upload;
  const video = await toRandomAccessFile(file);
  await removeVideoLocation(video);
  const properties = { ...(await readVideoProperties(video)), mimeType, sizeBytes };
  return {
    properties,
    thumbnail: thumbnail
      ? await createThumbnail((await normalizeImage(thumbnail)).bytes)
      : await createPoster(properties.width, properties.height),
    readOriginal: () => ({ stream: file.createReadStream({ start: 0 }), sizeBytes }),
  };
}

/** Stores the files before the row, so that an asset never exists without them. */
export async function storeUpload(
  dependencies: Pick<Dependencies, 'database' | 'mediaStorage' | 'clock' | 'logger'>,
  upload: ReceivedUpload,
  actor: Actor,
): Promise<Asset> {
  const { database, mediaStorage, clock } = dependencies;
  const media = await (upload.kind === 'image' ? prepareImage(upload) : prepareVideo(upload));
  const storageKey = createStorageKey(actor.workspaceId);
  try {
    await mediaStorage.write(getFileKey(storageKey, ORIGINAL_FILE_NAME), media.readOriginal());
    await mediaStorage.write(getFileKey(storageKey, THUMBNAIL_FILE_NAME), media.thumbnail);
  } catch (error) {
    await removeFiles(dependencies, storageKey);
    throw error;
  }

  const input = { id: randomUUID(), ...upload.input, workspaceId: actor.workspaceId };
  const asset = createUploadAsset(input, { ...upload, ...media.properties }, clock.now());
  try {
    return await addAsset(database, asset, storageKey, actor);
  } finally {
    // The database decides, since a replay stores no row and a failed commit may have stored one.
    await removeUnreferencedFiles(dependencies, [storageKey]);
  }
}
