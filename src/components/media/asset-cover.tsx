import { useLingui } from '@lingui/react/macro';
import { isAssetExpired } from '@yonkoma/domain/assets/expiry';
import { getMediaKind } from '@yonkoma/domain/assets/media-types';
import type { Asset } from '@yonkoma/domain/assets/schemas';
import type { Instant } from '@yonkoma/domain/common/instants';
import { View } from 'react-native';

import { Badge, COMPACT_FONT_SCALE, Icon, type IconName, Text } from '@/components/ui';
import { useDateFormat } from '@/i18n/use-date-format';
import { formatDuration } from '@/lib/format-duration';

import { AssetImage } from './asset-image';

export function MediaPlaceholder({ icon, label }: { icon: IconName; label?: string }) {
  return (
    <View className="absolute inset-0 items-center justify-center gap-1 p-1.5">
      <Icon name={icon} size={26} color="textSecondary" />
      {label ? (
        <Text
          variant="caption"
          color="textSecondary"
          align="center"
          numberOfLines={2}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {label}
        </Text>
      ) : null}
    </View>
  );
}

function ExpiredPlaceholder({ expiresAt }: { expiresAt: Instant }) {
  const { t } = useLingui();
  const date = useDateFormat().formatDate(expiresAt, 'dayMonth');
  return (
    <MediaPlaceholder
      icon="image-outline"
      label={t({ message: `Deleted ${date}`, comment: 'The file was deleted on that date.' })}
    />
  );
}

function KindBadge({ asset: { kind, durationSeconds } }: { asset: Asset }) {
  const { t } = useLingui();
  if (kind === 'image') return null;
  const videoLabel = durationSeconds === null ? t`Video` : formatDuration(durationSeconds);
  return (
    <View className="absolute bottom-1.5 end-1.5 start-1.5 flex-row">
      <Badge
        tone="overlay"
        icon={kind === 'link' ? 'link' : 'play-outline'}
        label={kind === 'link' ? t({ message: 'Link', comment: 'Noun.' }) : videoLabel}
        className="min-h-5 px-1.5"
      />
    </View>
  );
}

interface AssetCoverProps {
  asset: Asset;
  now: Instant;
  /** Loads the image itself, for a frame that is wider than a thumbnail is sharp. */
  isLarge?: boolean;
  hasKindBadge?: boolean;
}

/** Fills its parent with an asset's picture, or with the reason that it has none. */
export function AssetCover({ asset, now, isLarge, hasKindBadge = true }: AssetCoverProps) {
  const { t } = useLingui();
  if (asset.expiresAt && isAssetExpired(asset, now))
    return <ExpiredPlaceholder expiresAt={asset.expiresAt} />;
  if (asset.isLinkBroken) return <MediaPlaceholder icon="unlink-outline" label={asset.name} />;
  const mediaKind = getMediaKind(asset);
  if (!mediaKind) return <MediaPlaceholder icon="globe-outline" label={asset.name} />;
  const fallback =
    mediaKind === 'video' ? (
      <MediaPlaceholder icon="videocam-outline" />
    ) : (
      <MediaPlaceholder icon="image-outline" label={t`Couldn’t load this`} />
    );
  return (
    <>
      <AssetImage assetId={asset.id} fallback={fallback} />
      {isLarge && mediaKind === 'image' && (
        <AssetImage assetId={asset.id} variant="content" fallback={null} />
      )}
      {hasKindBadge && <KindBadge asset={asset} />}
    </>
  );
}
