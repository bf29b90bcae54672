import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { useDateFormat } from '@/i18n/use-date-format';

import {
  AccountAvatar,
  ActionIcons,
  PreviewMedia,
  type PreviewProps,
  PreviewText,
} from './preview-parts';

export function VideoPagePreview({ content, connection, media, brand, postedAt }: PreviewProps) {
  const { t } = useLingui();
  const { formatDayTime } = useDateFormat();
  const [video] = media;
  const title = content.title.trim();
  return (
    <>
      <PreviewMedia
        asset={video}
        content={content}
        missingIcon="videocam-outline"
        className="items-center justify-center"
        style={{ aspectRatio: 16 / 9 }}
      >
        {video && (
          <View className="h-14 w-14 items-center justify-center rounded-full bg-scrim ps-1">
            <Icon name="play" size={28} color="onFill" />
          </View>
        )}
      </PreviewMedia>
      <View className="gap-3 p-4">
        <View className="gap-0.5">
          <Text variant="header" color={title ? 'text' : 'textTertiary'}>
            {title || t`No title yet`}
          </Text>
          <Text variant="meta" color="textTertiary">
            {formatDayTime(postedAt)}
          </Text>
        </View>
        <View className="flex-row items-center gap-2.5">
          <AccountAvatar connection={connection} brand={brand} size={32} />
          <Text variant="rowTitle" numberOfLines={1} className="flex-1">
            {connection.displayName}
          </Text>
          <ActionIcons
            icons={['thumbs-up-outline', 'thumbs-down-outline', 'share-social-outline']}
            className="gap-4"
          />
        </View>
        <View className="rounded-lg bg-surface p-3">
          <PreviewText
            text={content.text}
            linkedEntities={connection.preset === 'youtube' ? ['url', 'hashtag'] : ['url']}
          />
        </View>
      </View>
    </>
  );
}
