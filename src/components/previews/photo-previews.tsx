import { View } from 'react-native';

import { Badge, Icon, Text } from '@/components/ui';
import { useNumberFormat } from '@/i18n/use-number-format';
import { VIDEO_PREVIEW_BACKGROUND } from '@/theme/network-preview-colors';

import {
  AccountAvatar,
  ActionIcons,
  getCroppedAspectRatio,
  PreviewMedia,
  type PreviewProps,
  PreviewText,
} from './preview-parts';

const TIKTOK_CAPTION_LINE_COUNT = 4;

function CarouselBadge({ mediaCount }: { mediaCount: number }) {
  const { formatNumber } = useNumberFormat();
  if (mediaCount < 2) return null;
  return (
    <View className="absolute end-3 top-3">
      <Badge tone="overlay" label={`${formatNumber(1)}/${formatNumber(mediaCount)}`} />
    </View>
  );
}

function AccountLine({ connection, brand }: Pick<PreviewProps, 'connection' | 'brand'>) {
  return (
    <View className="flex-row items-center gap-2.5">
      <AccountAvatar connection={connection} brand={brand} size={32} />
      <Text variant="rowTitle" numberOfLines={1} className="flex-1">
        {connection.displayName}
      </Text>
      <Icon name="ellipsis-horizontal" />
    </View>
  );
}

function CoverMedia({
  media,
  content,
  className,
}: Pick<PreviewProps, 'media' | 'content'> & { className?: string }) {
  const [cover] = media;
  return (
    <PreviewMedia
      asset={cover}
      content={content}
      className={className}
      style={{ aspectRatio: cover ? getCroppedAspectRatio(cover) : 1 }}
    >
      <CarouselBadge mediaCount={media.length} />
    </PreviewMedia>
  );
}

export function InstagramPreview({ content, connection, media, brand }: PreviewProps) {
  return (
    <>
      <View className="p-3">
        <AccountLine connection={connection} brand={brand} />
      </View>
      <CoverMedia media={media} content={content} />
      <View className="gap-2.5 p-3">
        <View className="flex-row justify-between">
          <ActionIcons
            icons={['heart-outline', 'chatbubble-outline', 'paper-plane-outline']}
            className="gap-4"
          />
          <ActionIcons icons={['bookmark-outline']} />
        </View>
        <PreviewText text={content.text} linkedEntities={['hashtag', 'mention']}>
          <Text weight="semibold">{`${connection.displayName.replace(/^@/, '')} `}</Text>
        </PreviewText>
      </View>
    </>
  );
}

export function PinterestPreview({ content, connection, media, brand }: PreviewProps) {
  return (
    <View className="gap-3 p-3">
      <CoverMedia media={media} content={content} className="rounded-2xl" />
      <AccountLine connection={connection} brand={brand} />
      {content.title !== '' && <Text variant="title">{content.title}</Text>}
      <PreviewText text={content.text} linkedEntities={['hashtag']} />
    </View>
  );
}

export function TikTokPreview({ content, connection, media, brand }: PreviewProps) {
  return (
    <View
      className="min-h-[440px] justify-end"
      style={{ backgroundColor: VIDEO_PREVIEW_BACKGROUND }}
    >
      <PreviewMedia
        asset={media[0]}
        content={content}
        missingIcon="videocam-outline"
        hasKindBadge={false}
        className="absolute inset-0"
      >
        <CarouselBadge mediaCount={media.length} />
      </PreviewMedia>
      <View className="m-2 items-center gap-4 self-end rounded-full bg-overlay p-1.5 pb-3">
        <AccountAvatar connection={connection} brand={brand} size={32} />
        <ActionIcons
          icons={['heart', 'chatbubble-ellipses', 'bookmark', 'arrow-redo']}
          className="flex-col gap-4"
        />
      </View>
      <View className="gap-1 bg-overlay p-3">
        <Text variant="rowTitle" numberOfLines={1}>
          {connection.displayName}
        </Text>
        <PreviewText
          text={content.text}
          linkedEntities={['hashtag', 'mention']}
          numberOfLines={TIKTOK_CAPTION_LINE_COUNT}
        />
      </View>
    </View>
  );
}
