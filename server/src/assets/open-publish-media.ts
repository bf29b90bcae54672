import { requireUnexpired } from '@yonkoma/domain/assets/expiry';
import { getMediaKind } from '@yonkoma/domain/assets/media-types';
import { requireFound } from '@yonkoma/domain/common/errors';
import type { Version } from '@yonkoma/domain/versions/schemas';

import type { Dependencies } from '../dependencies';
import { type FileDependencies, openAssetContent } from './asset-files';
import { getPublicUrls } from './public-media';
import type { PublishMedia } from './publish-media';
import { findAssets } from './repository';

/**
 * The images and videos of a version, in order; a link to a page attaches nothing. Rejects when an
 * asset is missing or expired, so that a post never goes out with less than was approved.
 */
export async function openPublishMedia(
  dependencies: FileDependencies & Pick<Dependencies, 'config'>,
  { workspaceId, assetIds, altTexts }: Pick<Version, 'workspaceId' | 'assetIds' | 'altTexts'>,
): Promise<PublishMedia[]> {
  const assets = await findAssets(dependencies.database, workspaceId, assetIds);
  return assetIds.flatMap((assetId): PublishMedia[] => {
    const asset = requireFound(
      assets.find(({ id }) => id === assetId),
      `asset ${assetId}`,
    );
    requireUnexpired(asset, dependencies.clock.now());
    const kind = getMediaKind(asset);
    if (!kind) return [];
    return [
      {
        assetId,
        kind,
        altText: altTexts[assetId] ?? '',
        durationSeconds: asset.durationSeconds,
        openFile: (imageLimits) => openAssetContent(dependencies, asset, imageLimits),
        getPublicUrls: (maxImageBytes) => getPublicUrls(dependencies, asset, maxImageBytes),
      },
    ];
  });
}
