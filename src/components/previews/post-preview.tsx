import { useLingui } from '@lingui/react/macro';
import { getMediaKind } from '@yonkoma/domain/assets/media-types';
import type { Instant } from '@yonkoma/domain/common/instants';
import {
  type Connection,
  type Destination,
  getDestination,
} from '@yonkoma/domain/connections/schemas';
import type { Content } from '@yonkoma/domain/versions/schemas';
import type { ComponentType } from 'react';
import { View } from 'react-native';

import { getConnectionTitle } from '@/components/editor/connection-title';
import { mergeClasses, Text } from '@/components/ui';
import { useAssetsByIdsQuery } from '@/hooks/query/assets';
import { useBrand } from '@/hooks/query/brands';
import { useNow } from '@/hooks/use-now';
import { useTheme } from '@/theme/theme';
import { ThemeScope } from '@/theme/theme-scope';

import { ChatPreview } from './chat-preview';
import { FeedPreview } from './feed-preview';
import { InstagramPreview, PinterestPreview, TikTokPreview } from './photo-previews';
import type { PreviewProps } from './preview-parts';
import { TwitchPreview } from './twitch-preview';
import { VideoPagePreview } from './video-page-preview';

interface Layout {
  Component: ComponentType<PreviewProps>;
  /** Set for a layout with colors of its own; the others follow the app's light or dark. */
  themeName?: 'light' | 'dark';
}

const FEED: Layout = { Component: FeedPreview };
const CHAT: Layout = { Component: ChatPreview, themeName: 'light' };
const VIDEO_PAGE: Layout = { Component: VideoPagePreview };

const LAYOUTS: Record<Destination, Layout> = {
  feed_a: FEED,
  feed_b: FEED,
  video: VIDEO_PAGE,
  viber: CHAT,
  line: CHAT,
  twitch_chat: { Component: TwitchPreview, themeName: 'dark' },
  instagram: { Component: InstagramPreview },
  tiktok: { Component: TikTokPreview, themeName: 'dark' },
  x: FEED,
  facebook: FEED,
  linkedin: FEED,
  threads: FEED,
  bluesky: FEED,
  youtube: VIDEO_PAGE,
  pinterest: { Component: PinterestPreview },
  whatsapp: CHAT,
  custom: FEED,
};

interface PostPreviewProps {
  content: Content;
  connection: Connection;
  /** The brand whose logo stands for the account's picture. */
  brandId?: string | null;
  /** The time that the post shows; now by default. */
  scheduledAt?: Instant | null;
}

/** The post as its destination shows it, which is never mirrored or drawn in manga style. */
export function PostPreview({ content, connection, brandId, scheduledAt }: PostPreviewProps) {
  const { t } = useLingui();
  const { isDark, isManga } = useTheme();
  const now = useNow();
  const brand = useBrand(brandId);
  const media = useAssetsByIdsQuery(content.assetIds).data?.filter(getMediaKind) ?? [];
  const { Component, themeName = isDark ? 'dark' : 'light' } = LAYOUTS[getDestination(connection)];
  const network = getConnectionTitle(connection);
  return (
    <View className="gap-2">
      <View
        testID="post-preview"
        className={mergeClasses(
          'overflow-hidden rounded-xl border border-border',
          isManga && 'border-[3px]',
        )}
      >
        <ThemeScope themeName={themeName} direction="ltr">
          <View className="bg-background">
            <Component
              content={content}
              connection={connection}
              media={media}
              brand={brand}
              postedAt={scheduledAt ?? now}
            />
          </View>
        </ThemeScope>
      </View>
      <Text
        variant="meta"
        color="textTertiary"
      >{t`${network} may show this slightly differently.`}</Text>
    </View>
  );
}
