import type { Content } from '../versions/schemas';

export interface MediaChange {
  assetId: string;
  type: 'unchanged' | 'added' | 'removed' | 'moved';
  altTextBefore: string;
  altTextAfter: string;
}

/** Lists the attachments of `after` in their order, then those that were removed. */
export function diffMedia(before: Content, after: Content): MediaChange[] {
  const keptBefore = before.assetIds.filter((id) => after.assetIds.includes(id));
  const keptAfter = after.assetIds.filter((id) => before.assetIds.includes(id));
  const removed = before.assetIds.filter((id) => !after.assetIds.includes(id));

  function getChangeType(assetId: string): MediaChange['type'] {
    if (removed.includes(assetId)) return 'removed';
    if (!keptAfter.includes(assetId)) return 'added';
    return keptBefore.indexOf(assetId) === keptAfter.indexOf(assetId) ? 'unchanged' : 'moved';
  }

  return [...after.assetIds, ...removed].map((assetId) => ({
    assetId,
    type: getChangeType(assetId),
    altTextBefore: before.altTexts[assetId] ?? '',
    altTextAfter: after.altTexts[assetId] ?? '',
  }));
}
