import { DomainError } from '../common/errors';

/**
 * Refuses an asset id that is newly attached but is not among the workspace's `assets`. An id that
 * was attached before may belong to an asset that has since been deleted.
 */
export function requireAttachableAssets(
  assetIds: string[],
  previousAssetIds: string[],
  assets: { id: string }[],
): void {
  const knownIds = new Set([...previousAssetIds, ...assets.map(({ id }) => id)]);
  const unknownId = assetIds.find((id) => !knownIds.has(id));
  if (unknownId !== undefined) {
    throw new DomainError(
      'not_found',
      `asset does not exist in the workspace (assetId=${unknownId})`,
    );
  }
}
