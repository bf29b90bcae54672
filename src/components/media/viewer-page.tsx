import { useLingui } from '@lingui/react/macro';
import { isAssetExpired } from '@yonkoma/domain/assets/expiry';
import { getMediaKind } from '@yonkoma/domain/assets/media-types';
import type { Asset } from '@yonkoma/domain/assets/schemas';
import { View } from 'react-native';

import { EmptyState, QueryBoundary, Spinner } from '@/components/ui';
import { useDeviceServices } from '@/contexts/device-services';
import { useAssetQuery, useAssetSourceQuery } from '@/hooks/query/assets';
import { useNow } from '@/hooks/use-now';

import { AssetImage } from './asset-image';
import { VideoPlayer } from './video-player';
import { ZoomView } from './zoom-view';

interface PageProps {
  /** Only the page in view plays its video and loads its full image. */
  isActive: boolean;
  isZoomed: boolean;
  onZoomedChange: (isZoomed: boolean) => void;
}

function AssetPage({ asset, isActive, ...zoomProps }: PageProps & { asset: Asset }) {
  const { t } = useLingui();
  const device = useDeviceServices();
  const now = useNow();
  const { data: source } = useAssetSourceQuery(asset.id, 'content');
  const { sourceUrl } = asset;
  const mediaKind = getMediaKind(asset);

  if (isAssetExpired(asset, now)) {
    return (
      <EmptyState
        icon="image-outline"
        tone="neutral"
        title={t`Expired`}
        message={t`The file was deleted after 180 days. Upload it again to use it.`}
      />
    );
  }
  if (sourceUrl && (!mediaKind || asset.isLinkBroken)) {
    return (
      <EmptyState
        icon={asset.isLinkBroken ? 'unlink-outline' : 'globe-outline'}
        tone="neutral"
        title={asset.isLinkBroken ? t`Broken link` : asset.name}
        message={sourceUrl}
        action={{
          label: t`Open link`,
          variant: 'secondary',
          onPress: () => void device.openUrl(sourceUrl),
        }}
      />
    );
  }
  if (mediaKind === 'video' && isActive && source) return <VideoPlayer source={source} />;
  return (
    <ZoomView {...zoomProps}>
      <AssetImage
        assetId={asset.id}
        contentFit="contain"
        fallback={<EmptyState icon="image-outline" tone="neutral" title={t`Couldn’t load this`} />}
      />
      {isActive && mediaKind === 'image' && (
        <AssetImage assetId={asset.id} variant="content" contentFit="contain" fallback={null} />
      )}
    </ZoomView>
  );
}

export function ViewerPage({ assetId, ...pageProps }: PageProps & { assetId: string }) {
  const query = useAssetQuery(assetId);
  return (
    <QueryBoundary
      query={query}
      skeleton={
        <View className="flex-1 items-center justify-center">
          <Spinner />
        </View>
      }
    >
      {(asset) => <AssetPage asset={asset} {...pageProps} />}
    </QueryBoundary>
  );
}
