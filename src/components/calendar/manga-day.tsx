import { getDominantStatus, type LocalEntry } from '@yonkoma/domain/calendar/entries';
import { getDayOfMonth } from '@yonkoma/domain/time/local-date';
import { View } from 'react-native';
import { Path } from 'react-native-svg';

import { Canvas, COMPACT_FONT_SCALE, Icon, mergeClasses, Screentone, Text } from '@/components/ui';
import { useNumberFormat } from '@/i18n/use-number-format';
import { useTheme } from '@/theme/theme';

import type { DayProps } from './day-cell';

const BUBBLE_PATH =
  'M8 18.5C5 17 4 14.5 4 11.5 4 6 9 2.5 17 2.5S30 6 30 11.5 25 21 17 21C15 21 13.5 20.8 12 20.4L2.5 22.5Z';
const BURST_POINT_COUNT = 22;
const BURST_PATH = `M${Array.from({ length: BURST_POINT_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / BURST_POINT_COUNT;
  const radius = index % 2 === 0 ? 13 : 10;
  return `${17 + radius * Math.cos(angle)} ${12.5 + radius * Math.sin(angle)}`;
}).join('L')}Z`;

/** A burst for a failure, an inked bubble once all is published, and else a bubble with the count. */
function DayMark({ entries }: { entries: LocalEntry[] }) {
  const { colors } = useTheme();
  const { formatCompact } = useNumberFormat();
  const status = getDominantStatus(entries);
  const isFailed = status === 'failed';
  const isPublished = status === 'published';
  return (
    <View className="h-[26px] w-8 items-center justify-center self-end pb-0.5 ps-0.5">
      <Canvas
        draw={() =>
          isFailed ? (
            <Path d={BURST_PATH} fill={colors.dangerFill} />
          ) : (
            <Path
              d={BUBBLE_PATH}
              fill={isPublished ? colors.text : colors.background}
              stroke={colors.text}
              strokeWidth={2}
              strokeLinejoin="round"
            />
          )
        }
      />
      {isFailed || isPublished ? (
        <Icon name={isFailed ? 'alert-sharp' : 'checkmark-sharp'} size={15} color="onFill" />
      ) : (
        <Text variant="tabLabel" weight="display" allowFontScaling={false} numberOfLines={1}>
          {formatCompact(entries.length, 1_000)}
        </Text>
      )}
    </View>
  );
}

export function MangaDay({ date, today, entries, isSelected }: DayProps) {
  const { formatNumber } = useNumberFormat();
  const isToday = date === today;
  const isInverted = isSelected && !isToday;
  return (
    <View
      className={mergeClasses('flex-1 justify-between p-0.5', isSelected && 'bg-text')}
      style={{ borderEndWidth: 1 }}
    >
      {date < today && !isSelected && <Screentone texture="fine" />}
      <View
        className={mergeClasses(
          'self-start px-0.5',
          !isInverted && 'bg-background',
          isToday && 'rounded-full border-2 border-accent px-1',
        )}
      >
        <Text
          variant="meta"
          weight={date < today ? 'medium' : 'extrabold'}
          color={isToday ? 'accentText' : isInverted ? 'background' : 'text'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          isTabular
        >
          {formatNumber(getDayOfMonth(date))}
        </Text>
      </View>
      {entries.length > 0 && <DayMark entries={entries} />}
    </View>
  );
}
