import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import { isAssetExpired } from '@yonkoma/domain/assets/expiry';
import { getMediaKind } from '@yonkoma/domain/assets/media-types';
import type { Asset } from '@yonkoma/domain/assets/schemas';
import type { Instant } from '@yonkoma/domain/common/instants';
import { View } from 'react-native';

import { Icon, Touchable } from '@/components/ui';

import { AssetCover } from './asset-cover';
import { MediaFrame } from './media-frame';

const MIN_ASPECT_RATIO = 4 / 3;
const MAX_ASPECT_RATIO = 2.4;

/** An asset across the screen's width. It opens the full-screen viewer when there is media to show. */
export function AssetPreview({ asset, now }: { asset: Asset; now: Instant }) {
  const { t } = useLingui();
  const navigation = useNavigation();
  const mediaKind = getMediaKind(asset);
  const cover = <AssetCover asset={asset} now={now} isLarge hasKindBadge={false} />;
  if (!mediaKind || asset.isLinkBroken || isAssetExpired(asset, now)) {
    return (
      <MediaFrame className="rounded-xl" style={{ aspectRatio: MAX_ASPECT_RATIO }}>
        {cover}
      </MediaFrame>
    );
  }

  const ownAspectRatio =
    asset.width && asset.height ? asset.width / asset.height : MIN_ASPECT_RATIO;
  const aspectRatio = Math.min(Math.max(ownAspectRatio, MIN_ASPECT_RATIO), MAX_ASPECT_RATIO);
  const isVideo = mediaKind === 'video';
  return (
    <Touchable
      accessibilityLabel={isVideo ? t`Play video` : t`View full screen`}
      onPress={() => navigation.navigate('MediaViewer', { assetIds: [asset.id], initialIndex: 0 })}
    >
      <MediaFrame className="items-center justify-center rounded-xl" style={{ aspectRatio }}>
        {cover}
        {isVideo ? (
          <View className="size-16 items-center justify-center rounded-full bg-overlay">
            <Icon name="play" size={28} color="onFill" />
          </View>
        ) : (
          <View className="absolute bottom-2 end-2 size-8 items-center justify-center rounded-full bg-overlay">
            <Icon name="expand-outline" size={16} color="onFill" />
          </View>
        )}
      </MediaFrame>
    </Touchable>
  );
}
