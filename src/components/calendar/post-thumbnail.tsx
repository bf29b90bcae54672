import { useLingui } from '@lingui/react/macro';
import { type Destination, getDestination } from '@yonkoma/domain/connections/schemas';
import type { VersionSummary } from '@yonkoma/domain/versions/schemas';
import { View } from 'react-native';

import { AssetThumbnail } from '@/components/media/asset-thumbnail';
import { DestinationOverlay, mergeClasses, Text } from '@/components/ui';
import { useConnection } from '@/hooks/query/connections';
import { getDestinationName } from '@/i18n/labels';
import { useTheme } from '@/theme/theme';

export type PostPreviewFacts = Pick<VersionSummary, 'connectionId' | 'coverAssetId' | 'excerpt'>;

const EXCERPT_LINE_HEIGHT = 9;

/** `name` is the network's, or the connection's own where the network has none. */
export function useDestination(connectionId: string): {
  destination: Destination;
  name: string;
  description: string;
} {
  const { t } = useLingui();
  const connection = useConnection(connectionId);
  if (!connection) return { destination: 'custom', name: '', description: '' };
  const destination = getDestination(connection);
  const name = destination === 'custom' ? connection.displayName : getDestinationName(destination);
  return {
    destination,
    name,
    description: connection.network === 'manual' ? t`${name} · post by hand` : name,
  };
}

/** A text-only post in miniature. It stands for a picture, so it does not follow the font scale. */
export function ExcerptTile({ excerpt, height }: { excerpt: string; height: number }) {
  return (
    <View aria-hidden className="overflow-hidden bg-surface px-0.5 py-1" style={{ height }}>
      <Text
        weight="semibold"
        color="textSecondary"
        allowFontScaling={false}
        numberOfLines={Math.floor((height - 8) / EXCERPT_LINE_HEIGHT)}
        style={{ fontSize: 7.5, lineHeight: EXCERPT_LINE_HEIGHT }}
      >
        {excerpt}
      </Text>
    </View>
  );
}

export function PostThumbnail({ post, size = 44 }: { post: PostPreviewFacts; size?: number }) {
  const { isManga } = useTheme();
  const { destination } = useDestination(post.connectionId);
  return (
    <DestinationOverlay destination={destination}>
      {post.coverAssetId ? (
        <AssetThumbnail assetId={post.coverAssetId} size={size} />
      ) : (
        <View
          className={mergeClasses('overflow-hidden rounded-lg', isManga && 'border-2 border-text')}
          style={{ width: size, height: size }}
        >
          <ExcerptTile excerpt={post.excerpt} height={size} />
        </View>
      )}
    </DestinationOverlay>
  );
}
