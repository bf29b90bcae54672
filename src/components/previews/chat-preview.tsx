import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { useDateFormat } from '@/i18n/use-date-format';
import { CHAT_PREVIEW_COLORS } from '@/theme/network-preview-colors';

import {
  AccountAvatar,
  getCroppedAspectRatio,
  PreviewMedia,
  type PreviewProps,
  PreviewText,
} from './preview-parts';

/** The text is one message and each image or video another, as the publishers send them. */
export function ChatPreview({ content, connection, media, brand, postedAt }: PreviewProps) {
  const { formatDay, formatTime } = useDateFormat();
  const { network } = connection;
  const colors =
    CHAT_PREVIEW_COLORS[network === 'line' || network === 'viber' ? network : 'whatsapp'];
  return (
    <View style={{ backgroundColor: colors.wall }}>
      <View
        className="min-h-11 flex-row items-center gap-3 px-3"
        style={{ backgroundColor: colors.header }}
      >
        <Icon name="chevron-back" />
        <Text variant="rowTitle" numberOfLines={1} className="flex-1">
          {connection.displayName}
        </Text>
        <Icon name="search-outline" />
        <Icon name={network === 'line' ? 'menu-outline' : 'ellipsis-vertical'} />
      </View>
      <View className="gap-2.5 p-2.5 pb-4">
        <View
          className="self-center rounded-full px-3 py-0.5"
          style={{ backgroundColor: colors.dateChip }}
        >
          <Text variant="caption" color="onFill">
            {formatDay(postedAt)}
          </Text>
        </View>
        <View className="flex-row gap-2">
          <AccountAvatar connection={connection} brand={brand} size={32} />
          <View className="flex-1 gap-2">
            <View className="max-w-full self-start rounded-2xl rounded-ss-sm bg-background px-3 py-2.5">
              <PreviewText text={content.text} linkedEntities={['url']} isUnderlined />
            </View>
            {media.map((asset) => (
              <PreviewMedia
                key={asset.id}
                asset={asset}
                content={content}
                className="rounded-2xl"
                style={{ aspectRatio: getCroppedAspectRatio(asset) }}
              />
            ))}
          </View>
          <Text variant="caption" isTabular className="self-end">
            {formatTime(postedAt)}
          </Text>
        </View>
      </View>
    </View>
  );
}
