import type { AssetVariant } from '@yonkoma/domain/assets/schemas';
import { Image, type ImageContentFit } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui';
import { useAssetSourceQuery } from '@/hooks/query/assets';
import type { MediaSource } from '@/lib/api/media-client';

const FADE_DURATION_MS = 120;

interface AssetImageProps {
  assetId: string | null;
  variant?: AssetVariant;
  contentFit?: ImageContentFit;
  /** Shown when there is no image, or it cannot be loaded. */
  fallback?: ReactNode;
}

/** An asset's picture, filling its parent. It is decorative: the parent carries the label. */
export function AssetImage({
  assetId,
  variant = 'thumbnail',
  contentFit = 'cover',
  fallback = <Icon name="image-outline" color="textSecondary" />,
}: AssetImageProps) {
  const { data: source, dataUpdatedAt } = useAssetSourceQuery(assetId, variant);
  // A failure holds for one fetch of the source, so a refresh or a recycled row tries again.
  const [failure, setFailure] = useState<{ source: MediaSource; dataUpdatedAt: number }>();
  const hasFailed =
    failure !== undefined && failure.source === source && failure.dataUpdatedAt === dataUpdatedAt;

  if (assetId === null || source === null || hasFailed) {
    return <View className="absolute inset-0 items-center justify-center">{fallback}</View>;
  }
  if (!source) return null;
  return (
    <Image
      source={source}
      recyclingKey={assetId}
      contentFit={contentFit}
      transition={FADE_DURATION_MS}
      cachePolicy="memory-disk"
      onError={() => setFailure({ source, dataUpdatedAt })}
      style={StyleSheet.absoluteFill}
    />
  );
}
