import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import { requireUnexpired } from '@yonkoma/domain/assets/expiry';
import { getFileName, getMediaKind } from '@yonkoma/domain/assets/media-types';
import { hasErrorCode, requireFound } from '@yonkoma/domain/common/errors';

import type { Dependencies } from '../dependencies';
import {
  createPoster,
  createThumbnail,
  type Image,
  isWithinLimits,
  normalizeImage,
  resizeImage,
} from './formats/image';
import { downloadLinkedImage, measureLinkedVideo, streamLinkedVideo } from './links';
import type { ImageLimits, MediaFile } from './publish-media';
import { updateAssetRow } from './repository';
import { getFileKey, ORIGINAL_FILE_NAME, THUMBNAIL_FILE_NAME } from './storage-keys';
import type { AssetRow } from './tables';

export type FileDependencies = Pick<
  Dependencies,
  'database' | 'mediaStorage' | 'outboundFetch' | 'clock'
>;

const JPEG = 'image/jpeg';

function createFile(
  { id }: AssetRow,
  mimeType: string,
  sizeBytes: number,
  read: MediaFile['read'],
): MediaFile {
  return { fileName: getFileName({ id, mimeType }), mimeType, sizeBytes, read };
}

function createMemoryFile(asset: AssetRow, mimeType: string, bytes: Buffer): MediaFile {
  return createFile(asset, mimeType, bytes.length, (range) =>
    Promise.resolve(
      Readable.from(range ? bytes.subarray(range.start, range.end + 1) : bytes, {
        objectMode: false,
      }),
    ),
  );
}

function getAssetFileKey({ clock }: FileDependencies, asset: AssetRow, fileName: string): string {
  requireUnexpired(asset, clock.now());
  return getFileKey(requireFound(asset.storageKey, 'file'), fileName);
}

async function findStoredFile(
  dependencies: FileDependencies,
  asset: AssetRow,
  fileName: string,
  mimeType: string,
): Promise<MediaFile | null> {
  const { mediaStorage } = dependencies;
  const key = getAssetFileKey(dependencies, asset, fileName);
  const sizeBytes = await mediaStorage.getSize(key);
  if (sizeBytes === null) return null;
  return createFile(asset, mimeType, sizeBytes, (range) => mediaStorage.read(key, range));
}

/** Runs a request to a link's source and keeps `isLinkBroken` in step with its outcome. */
async function readLink<Result>(
  { database }: FileDependencies,
  asset: AssetRow,
  read: () => Promise<Result>,
): Promise<Result> {
  let isLinkBroken = false;
  try {
    return await read();
  } catch (error) {
    // A source that now serves a page in place of the image is as good as gone.
    isLinkBroken =
      hasErrorCode(error, 'link_unreachable') || hasErrorCode(error, 'media_type_unsupported');
    throw error;
  } finally {
    if (isLinkBroken !== asset.isLinkBroken)
      await updateAssetRow(database, asset.id, { isLinkBroken });
  }
}

function loadLinkedImage(
  dependencies: FileDependencies,
  asset: AssetRow,
  url: string,
): Promise<Image> {
  return readLink(dependencies, asset, async () =>
    normalizeImage(await downloadLinkedImage(dependencies.outboundFetch, url)),
  );
}

async function openLinkedImage(
  dependencies: FileDependencies,
  asset: AssetRow,
  url: string,
  limits: ImageLimits,
): Promise<MediaFile> {
  const { bytes, mimeType, width, height } = await loadLinkedImage(dependencies, asset, url);
  return isWithinLimits({ mimeType, sizeBytes: bytes.length, pixelCount: width * height }, limits)
    ? createMemoryFile(asset, mimeType, bytes)
    : createMemoryFile(asset, JPEG, await resizeImage(bytes, limits));
}

async function openLinkedVideo(
  dependencies: FileDependencies,
  asset: AssetRow,
  url: string,
  mimeType: string,
): Promise<MediaFile> {
  const { outboundFetch } = dependencies;
  const sizeBytes = await readLink(dependencies, asset, () =>
    measureLinkedVideo(outboundFetch, url),
  );
  const wholeFile = { start: 0, end: sizeBytes - 1 };
  return createFile(asset, mimeType, sizeBytes, (range = wholeFile) =>
    streamLinkedVideo(outboundFetch, url, range),
  );
}

/** A resized copy is kept beside the original, so it is made once and expires with it. */
async function openResizedCopy(
  dependencies: FileDependencies,
  asset: AssetRow,
  original: MediaFile,
  limits: ImageLimits,
): Promise<MediaFile> {
  const fileName = `resized-${limits.maxBytes ?? 'any'}-${limits.maxPixels ?? 'any'}.jpeg`;
  const storedCopy = await findStoredFile(dependencies, asset, fileName, JPEG);
  if (storedCopy) return storedCopy;
  const bytes = await resizeImage(await buffer(await original.read()), limits);
  await dependencies.mediaStorage.write(getAssetFileKey(dependencies, asset, fileName), bytes);
  return createMemoryFile(asset, JPEG, bytes);
}

/** Opens an upload or a direct media link. An image outside `imageLimits` comes as a smaller JPEG. */
export async function openAssetContent(
  dependencies: FileDependencies,
  asset: AssetRow,
  imageLimits: ImageLimits = {},
): Promise<MediaFile> {
  const mimeType = requireFound(asset.mimeType, 'media of a link to a page');
  const isImage = getMediaKind(asset) === 'image';
  if (asset.sourceUrl !== null) {
    return isImage
      ? openLinkedImage(dependencies, asset, asset.sourceUrl, imageLimits)
      : openLinkedVideo(dependencies, asset, asset.sourceUrl, mimeType);
  }
  const original = requireFound(
    await findStoredFile(dependencies, asset, ORIGINAL_FILE_NAME, mimeType),
    'file',
  );
  const pixelCount = (asset.width ?? 0) * (asset.height ?? 0);
  if (!isImage || isWithinLimits({ ...original, pixelCount }, imageLimits)) return original;
  return openResizedCopy(dependencies, asset, original, imageLimits);
}

export async function openAssetThumbnail(
  dependencies: FileDependencies,
  asset: AssetRow,
): Promise<MediaFile> {
  if (asset.sourceUrl === null) {
    return requireFound(
      await findStoredFile(dependencies, asset, THUMBNAIL_FILE_NAME, JPEG),
      'thumbnail',
    );
  }
  const kind = requireFound(getMediaKind(asset), 'thumbnail of a link to a page');
  if (kind === 'video') return createMemoryFile(asset, JPEG, await createPoster(null, null));
  const { bytes } = await loadLinkedImage(dependencies, asset, asset.sourceUrl);
  return createMemoryFile(asset, JPEG, await createThumbnail(bytes));
}
