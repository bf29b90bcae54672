import { Icon } from '@/components/ui';

import { AssetImage } from './asset-image';
import { MediaFrame } from './media-frame';

const MAX_ICON_SIZE = 28;

/** A square thumbnail for rows. A null `assetId` draws a neutral tile. */
export function AssetThumbnail({ assetId, size }: { assetId: string | null; size: number }) {
  const icon = (
    <Icon
      name={assetId === null ? 'document-text-outline' : 'image-outline'}
      size={Math.min(size * 0.5, MAX_ICON_SIZE)}
      color="textSecondary"
    />
  );
  return (
    <MediaFrame
      aria-hidden
      className={size < 32 ? 'rounded-sm' : undefined}
      style={{ width: size, height: size }}
    >
      <AssetImage assetId={assetId} fallback={icon} />
    </MediaFrame>
  );
}
