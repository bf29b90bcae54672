import { getLinkHost } from '@yonkoma/domain/assets/link-url';
import { type Destination, getDestination } from '@yonkoma/domain/connections/schemas';
import { View } from 'react-native';

import { Icon, type IconName, Text } from '@/components/ui';
import { useDateFormat } from '@/i18n/use-date-format';
import { useNumberFormat } from '@/i18n/use-number-format';

import {
  AccountAvatar,
  ActionIcons,
  getCroppedAspectRatio,
  PreviewMedia,
  type PreviewProps,
  PreviewText,
} from './preview-parts';

const MAX_VISIBLE_MEDIA = 4;

const DEFAULT_ACTIONS: IconName[] = [
  'chatbubble-outline',
  'repeat-outline',
  'heart-outline',
  'share-outline',
];
const ACTIONS: Partial<Record<Destination, IconName[]>> = {
  feed_a: [
    'arrow-undo-outline',
    'repeat-outline',
    'star-outline',
    'bookmark-outline',
    'ellipsis-horizontal',
  ],
  feed_b: ['arrow-undo-outline', 'repeat-outline', 'add-outline', 'ellipsis-horizontal'],
  x: [
    'chatbubble-outline',
    'repeat-outline',
    'heart-outline',
    'stats-chart-outline',
    'share-outline',
  ],
  threads: ['heart-outline', 'chatbubble-outline', 'repeat-outline', 'paper-plane-outline'],
  facebook: ['thumbs-up-outline', 'chatbubble-outline', 'arrow-redo-outline'],
  linkedin: ['thumbs-up-outline', 'chatbox-outline', 'repeat-outline', 'paper-plane-outline'],
};

/** These networks indent the post beside the avatar; the others give it the full width. */
const INDENTED_DESTINATIONS: Destination[] = ['feed_b', 'x', 'threads', 'bluesky'];

function FeedMedia({ media, content }: Pick<PreviewProps, 'media' | 'content'>) {
  const { formatNumber } = useNumberFormat();
  const [first] = media;
  if (!first) return null;
  if (media.length === 1) {
    return (
      <PreviewMedia
        asset={first}
        content={content}
        className="rounded-xl"
        style={{ aspectRatio: getCroppedAspectRatio(first) }}
      />
    );
  }
  const cells = media.slice(0, MAX_VISIBLE_MEDIA).map((asset, index) => (
    <PreviewMedia key={asset.id} asset={asset} content={content} className="flex-1">
      {index === MAX_VISIBLE_MEDIA - 1 && media.length > MAX_VISIBLE_MEDIA && (
        <View className="absolute inset-0 items-center justify-center bg-scrim">
          <Text
            variant="title"
            color="onFill"
          >{`+${formatNumber(media.length - MAX_VISIBLE_MEDIA)}`}</Text>
        </View>
      )}
    </PreviewMedia>
  ));
  const columns =
    cells.length === MAX_VISIBLE_MEDIA
      ? [
          [cells[0], cells[2]],
          [cells[1], cells[3]],
        ]
      : [cells.slice(0, 1), cells.slice(1)];
  return (
    <View className="flex-row gap-0.5 overflow-hidden rounded-xl" style={{ aspectRatio: 3 / 2 }}>
      {columns.map((column, index) => (
        <View key={index} className="flex-1 gap-0.5">
          {column}
        </View>
      ))}
    </View>
  );
}

export function FeedPreview({ content, connection, media, brand, postedAt }: PreviewProps) {
  const { formatTime } = useDateFormat();
  const destination = getDestination(connection);
  const { displayName, serverUrl } = connection;
  const avatar = <AccountAvatar connection={connection} brand={brand} size={44} />;
  const byline = (
    <View className="flex-row items-start gap-2">
      <View className="flex-1">
        <Text variant="rowTitle" numberOfLines={1}>
          {brand?.name ?? displayName}
        </Text>
        {(brand ?? serverUrl) && (
          <Text variant="meta" color="textTertiary" numberOfLines={1}>
            {[brand && displayName, serverUrl && getLinkHost(serverUrl)]
              .filter(Boolean)
              .join(' · ')}
          </Text>
        )}
      </View>
      <View className="flex-row items-center gap-1">
        <Icon name="earth-outline" size={14} color="textTertiary" />
        <Text variant="meta" color="textTertiary" isTabular>
          {formatTime(postedAt)}
        </Text>
      </View>
    </View>
  );
  const body = (
    <>
      <PreviewText text={content.text} />
      <FeedMedia media={media} content={content} />
      <ActionIcons
        icons={ACTIONS[destination] ?? DEFAULT_ACTIONS}
        className="justify-between px-1 pt-1"
      />
    </>
  );

  if (INDENTED_DESTINATIONS.includes(destination)) {
    return (
      <View className="flex-row items-start gap-3 p-4">
        {avatar}
        <View className="flex-1 gap-2.5">
          {byline}
          {body}
        </View>
      </View>
    );
  }
  return (
    <View className="gap-3 p-4">
      <View className="flex-row items-center gap-3">
        {avatar}
        <View className="flex-1">{byline}</View>
      </View>
      {body}
    </View>
  );
}
