import { useLingui } from '@lingui/react/macro';
import { useQueryClient } from '@tanstack/react-query';
import { isAssetExpired } from '@yonkoma/domain/assets/expiry';
import { View } from 'react-native';

import { AssetDetail } from '@/components/media/asset-detail';
import {
  Header,
  IconButton,
  QueryBoundary,
  Screen,
  Skeleton,
  SkeletonGroup,
} from '@/components/ui';
import { useAssetQuery } from '@/hooks/query/assets';
import { useIsOnline } from '@/hooks/use-is-online';
import { useNow } from '@/hooks/use-now';
import { useShareAsset } from '@/hooks/use-share-asset';
import type { ScreenProps } from '@/navigation/param-lists';

function AssetSkeleton() {
  return (
    <SkeletonGroup>
      <View className="gap-4 p-4">
        <Skeleton className="h-64 rounded-xl" />
        <Skeleton className="h-12" />
        <Skeleton className="h-24" />
      </View>
    </SkeletonGroup>
  );
}

export function AssetDetailScreen({ route }: ScreenProps<'AssetDetail'>) {
  const { t } = useLingui();
  const queryClient = useQueryClient();
  const query = useAssetQuery(route.params.assetId);
  const shareAsset = useShareAsset();
  const isOnline = useIsOnline();
  const now = useNow();
  const asset = query.data;
  const titles = { image: t`Photo`, video: t`Video`, link: t`Link` };
  const isShareable = asset && !asset.isLinkBroken && !isAssetExpired(asset, now);

  return (
    <Screen>
      <Header
        title={asset ? titles[asset.kind] : t`Library`}
        end={
          isShareable && (
            <IconButton
              icon="share-outline"
              accessibilityLabel={t({ message: 'Share', comment: 'Verb.' })}
              isDisabled={!isOnline || shareAsset.isPending}
              onPress={() => shareAsset.mutate(asset)}
            />
          )
        }
      />
      <QueryBoundary query={query} skeleton={<AssetSkeleton />}>
        {(loadedAsset) => (
          <AssetDetail
            key={loadedAsset.id}
            asset={loadedAsset}
            onRefresh={() => queryClient.invalidateQueries({ queryKey: ['assets'] })}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
