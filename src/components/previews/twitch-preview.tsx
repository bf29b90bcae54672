import { useLingui } from '@lingui/react/macro';
import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { TWITCH_PREVIEW_COLORS as COLORS } from '@/theme/network-preview-colors';

import { type PreviewProps, PreviewText } from './preview-parts';

const EARLIER_MESSAGE_WIDTHS = ['62%', '44%', '71%'] as const;

export function TwitchPreview({ content, connection }: PreviewProps) {
  const { t } = useLingui();
  return (
    <View className="pb-4" style={{ backgroundColor: COLORS.background }}>
      <View className="min-h-11 flex-row items-center justify-between gap-3 border-b border-border px-3">
        <Text variant="rowTitle" numberOfLines={1} className="flex-1">
          {connection.displayName}
        </Text>
        <Icon name="people-outline" />
      </View>
      <View aria-hidden className="gap-3 p-3 py-4">
        {EARLIER_MESSAGE_WIDTHS.map((width) => (
          <View
            key={width}
            className="h-2.5 rounded-full"
            style={{ width, backgroundColor: COLORS.announcement }}
          />
        ))}
      </View>
      <View className="px-1" style={{ backgroundColor: COLORS.accent }}>
        <View className="gap-1.5 p-3" style={{ backgroundColor: COLORS.announcement }}>
          <View className="flex-row items-center gap-1.5">
            <Icon name="megaphone" size={16} />
            <Text variant="section">
              {t({
                message: 'Announcement',
                comment: 'Heading of a highlighted Twitch chat message',
              })}
            </Text>
          </View>
          {/* Chat shows a message on one line, whatever breaks it has. */}
          <PreviewText
            text={content.text.replace(/\s+/g, ' ')}
            linkedEntities={['url']}
            isUnderlined
          >
            <Text
              weight="bold"
              style={{ color: COLORS.name }}
            >{`${connection.displayName}: `}</Text>
          </PreviewText>
        </View>
      </View>
    </View>
  );
}
