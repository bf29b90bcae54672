import { useLingui } from '@lingui/react/macro';
import { Image } from 'expo-image';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Avatar, DestinationIcon, Icon, mergeClasses, Text, type TextProps } from '@/components/ui';
import { useDateFormat } from '@/i18n/use-date-format';
import { useNumberFormat } from '@/i18n/use-number-format';
import { useTheme } from '@/theme/theme';

const POST_IMAGE = require('../../../assets/images/welcome-post.jpg') as number;
const DESTINATIONS = ['feed_a', 'line', 'instagram', 'twitch_chat'] as const;
const BAR_HEIGHTS = [20, 30, 26, 46, 60, 80];
const REACH = 18_400;

/** Text that is part of the drawing, and scales with it instead of with the user's text size. */
export function SceneText(props: TextProps) {
  return <Text allowFontScaling={false} numberOfLines={2} {...props} />;
}

function Card({ className, children }: PropsWithChildren<{ className: string }>) {
  const { colors, isManga } = useTheme();
  return (
    <View
      className={mergeClasses(
        'rounded-xl bg-background',
        isManga && 'border-2 border-text',
        className,
      )}
      style={
        !isManga && {
          boxShadow: [
            { offsetX: 0, offsetY: 1, blurRadius: 6, spreadDistance: -3, color: colors.scrim },
          ],
        }
      }
    >
      {children}
    </View>
  );
}

export function DraftScene() {
  const { t } = useLingui();
  const { radii } = useTheme();
  return (
    <View className="ms-2 mt-3 w-[120px]" style={{ transform: [{ rotate: '-3deg' }] }}>
      <Card className="gap-1.5 p-1.5">
        <Image source={POST_IMAGE} style={{ height: 88, borderRadius: radii.md }} />
        <SceneText variant="tabLabel" className="px-0.5 pb-0.5">
          {t({
            message: 'Our winter roast is back on Friday',
            comment: 'A sample post by a coffee shop.',
          })}
        </SceneText>
      </Card>
    </View>
  );
}

export function ReviewScene() {
  const { t } = useLingui();
  return (
    <View className="mt-4 gap-5">
      <View className="-ms-1 flex-row items-end gap-1.5">
        <Avatar name="N" size={28} />
        <Card className="shrink px-2.5 py-2">
          <SceneText variant="meta" weight="medium">
            {t({ message: 'Can we add the price?', comment: 'A sample review comment.' })}
          </SceneText>
        </Card>
      </View>
      <View className="flex-row items-end justify-end gap-1.5">
        <Card className="shrink flex-row items-center gap-1 px-2.5 py-2">
          <Icon name="checkmark-circle-outline" size={17} color="approval" />
          <SceneText
            variant="meta"
            weight="semibold"
            color="approval"
            numberOfLines={1}
            className="shrink"
          >{t`Approved`}</SceneText>
        </Card>
        <Avatar name="M" size={28} />
      </View>
    </View>
  );
}

export function ScheduleScene() {
  const { t } = useLingui();
  const { formatLocalTime } = useDateFormat();
  return (
    <Card className="ms-2.5 mt-4 w-[136px] gap-0.5 p-3">
      <SceneText
        variant="caption"
        weight="semibold"
        color="info"
        numberOfLines={1}
      >{t`Tomorrow`}</SceneText>
      <SceneText variant="display" weight="bold" numberOfLines={1}>
        {formatLocalTime('08:00')}
      </SceneText>
      <View className="mt-1.5 flex-row gap-1">
        {DESTINATIONS.map((destination) => (
          <DestinationIcon key={destination} destination={destination} size={24} />
        ))}
      </View>
    </Card>
  );
}

export function ResultsScene() {
  const { t } = useLingui();
  const { isManga } = useTheme();
  const { formatCompact } = useNumberFormat();
  return (
    <View className="h-[148px] w-[126px]">
      <View
        className={mergeClasses(
          'mt-1 self-start',
          isManga && 'border-2 border-text bg-background px-1.5',
        )}
      >
        <SceneText variant="display" weight="bold" numberOfLines={1}>
          {formatCompact(REACH)}
        </SceneText>
        <SceneText
          variant="caption"
          weight="medium"
          color="success"
          numberOfLines={1}
        >{t`Reach`}</SceneText>
      </View>
      <View className="absolute inset-x-0 bottom-0 flex-row items-end justify-between">
        {BAR_HEIGHTS.map((height, index) => {
          const isLatest = index === BAR_HEIGHTS.length - 1;
          const mangaClasses = isLatest ? 'border-2 border-text bg-accent' : 'bg-text';
          return (
            <View
              key={height}
              className={mergeClasses(
                'w-4 rounded-sm',
                isManga ? mangaClasses : ['bg-stage-results', !isLatest && 'opacity-40'],
              )}
              style={{ height }}
            />
          );
        })}
      </View>
    </View>
  );
}
