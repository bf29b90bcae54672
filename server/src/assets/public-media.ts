import { getMediaKind } from '@yonkoma/domain/assets/media-types';
import { DomainError, requireFound } from '@yonkoma/domain/common/errors';
import { idInputSchema } from '@yonkoma/domain/common/schemas';

import type { Dependencies } from '../dependencies';
import { type FileDependencies, openAssetContent, openAssetThumbnail } from './asset-files';
import type { MediaFile, PublicMediaUrls } from './publish-media';
import { findAssetByPublicToken } from './repository';
import type { AssetRow } from './tables';

const PREVIEW_FILE_NAME = 'preview.jpeg';
const VIDEO_FILE_NAME = 'video.mp4';
/** A fixed set of sizes, so that whoever holds a URL cannot fill the storage with resized copies. */
const IMAGE_BYTE_LIMITS = [10_000_000, 1_000_000, 100_000];

const getImageFileName = (maxBytes: number) => `image-${maxBytes}.jpeg`;

async function openPublicFile(
  dependencies: FileDependencies,
  asset: AssetRow,
  fileName: string,
): Promise<MediaFile> {
  if (fileName === PREVIEW_FILE_NAME) return openAssetThumbnail(dependencies, asset);
  const kind = getMediaKind(asset);
  if (kind === 'video' && fileName === VIDEO_FILE_NAME)
    return openAssetContent(dependencies, asset);
  const maxBytes = IMAGE_BYTE_LIMITS.find((limit) => getImageFileName(limit) === fileName);
  if (kind !== 'image' || !maxBytes) throw new DomainError('not_found', 'file does not exist');
  return openAssetContent(dependencies, asset, { maxBytes, mimeTypes: ['image/jpeg'] });
}

export async function openPublicMedia(
  dependencies: FileDependencies,
  token: string,
  fileName: string,
): Promise<MediaFile> {
  const publicToken = requireFound(idInputSchema.safeParse(token).data, 'file');
  const asset = await findAssetByPublicToken(dependencies.database, publicToken);
  return openPublicFile(dependencies, requireFound(asset, 'file'), fileName);
}

/** Opens the file first, so that a post is never sent with a URL that does not work. */
export async function getPublicUrls(
  dependencies: FileDependencies & Pick<Dependencies, 'config'>,
  asset: AssetRow,
  maxImageBytes: number,
): Promise<PublicMediaUrls> {
  const maxBytes = IMAGE_BYTE_LIMITS.find((limit) => limit <= maxImageBytes) ?? maxImageBytes;
  const fileName = getMediaKind(asset) === 'video' ? VIDEO_FILE_NAME : getImageFileName(maxBytes);
  const { sizeBytes } = await openPublicFile(dependencies, asset, fileName);
  const baseUrl = `${dependencies.config.publicUrl}/media/${asset.publicToken}`;
  return {
    url: `${baseUrl}/${fileName}`,
    previewUrl: `${baseUrl}/${PREVIEW_FILE_NAME}`,
    sizeBytes,
  };
}
