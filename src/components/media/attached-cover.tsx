import { useLingui } from '@lingui/react/macro';
import { hasErrorCode } from '@yonkoma/domain/common/errors';
import type { Instant } from '@yonkoma/domain/common/instants';

import { useAssetQuery } from '@/hooks/query/assets';

import { AssetCover, MediaPlaceholder } from './asset-cover';
import { AssetImage } from './asset-image';

interface AttachedCoverProps {
  assetId: string;
  now: Instant;
  isLarge?: boolean;
}

/** The cover of an asset that a record refers to by id, and that may since have been deleted. */
export function AttachedCover({ assetId, ...coverProps }: AttachedCoverProps) {
  const { t } = useLingui();
  const { data: asset, error } = useAssetQuery(assetId);
  if (hasErrorCode(error, 'not_found'))
    return <MediaPlaceholder icon="trash-outline" label={t`Deleted`} />;
  return asset ? <AssetCover asset={asset} {...coverProps} /> : <AssetImage assetId={assetId} />;
}
