import { DomainError } from '../common/errors';
import type { Version, VersionStatus } from '../versions/schemas';

interface UsingVersion {
  id: string;
  status: VersionStatus;
  campaignName: string;
  connectionName: string;
}

/** The statuses of an unpublished version past draft, whose reviewed content must stay whole. */
export const DELETION_BLOCKING_STATUSES: VersionStatus[] = [
  'in_review',
  'changes_requested',
  'approved',
  'scheduled',
  'publishing',
  'failed',
];

export function isBlockingDeletion({ status }: Pick<Version, 'status'>): boolean {
  return DELETION_BLOCKING_STATUSES.includes(status);
}

export function requireDeletable(assetId: string, usingVersions: UsingVersion[]): void {
  const version = usingVersions.find(isBlockingDeletion);
  if (!version) return;
  const { id: versionId, status, campaignName, connectionName } = version;
  throw new DomainError(
    'asset_in_use',
    `an unpublished version uses the asset (assetId=${assetId}, versionId=${versionId}, status=${status})`,
    { versionId, campaignName, connectionName },
  );
}

/**
 * Removes a deleted asset from a draft. `revision` stays, so that an edit which someone is writing
 * at that moment is not taken for a conflict.
 */
export function detachAsset(
  { assetIds, altTexts }: Pick<Version, 'assetIds' | 'altTexts'>,
  assetId: string,
): Pick<Version, 'assetIds' | 'altTexts'> {
  return {
    assetIds: assetIds.filter((id) => id !== assetId),
    altTexts: Object.fromEntries(Object.entries(altTexts).filter(([id]) => id !== assetId)),
  };
}
