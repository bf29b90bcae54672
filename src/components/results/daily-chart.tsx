import { useLingui } from '@lingui/react/macro';
import type { DailyResults, MetricName } from '@yonkoma/domain/results/schemas';
import { toWallClock } from '@yonkoma/domain/time/time-zone';
import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Line, Rect } from 'react-native-svg';

import { Canvas, COMPACT_FONT_SCALE, Section, Text } from '@/components/ui';
import type { Size } from '@/components/ui/canvas';
import { useNow } from '@/hooks/use-now';
import { useDateFormat } from '@/i18n/use-date-format';
import { useNumberFormat } from '@/i18n/use-number-format';
import { useDirection } from '@/theme/direction';
import { playHaptic } from '@/theme/haptics';
import { useTheme } from '@/theme/theme';

import { getAxisTicks } from './chart-scale';
import { METRIC_LABELS } from './metric-labels';

const PLOT_HEIGHT = 84;
const BAR_FILL_RATIO = 0.76;
const AXIS_ALIGNMENTS = ['start', 'center', 'end'] as const;
const AXIS_TEXT_PROPS = {
  variant: 'tabLabel',
  weight: 'regular',
  color: 'textTertiary',
  allowFontScaling: false,
} as const;

interface BarsProps {
  size: Size;
  values: number[];
  ticks: number[];
  selectedIndex: number;
}

function Bars({ size: { width, height }, values, ticks, selectedIndex }: BarsProps) {
  const { colors, isManga, radii } = useTheme();
  const pitch = width / values.length;
  const barWidth = pitch * BAR_FILL_RATIO;
  const getY = (value: number) => 0.5 + (height - 1) * (1 - value / Math.max(...ticks));
  const [fill, selectedFill] = isManga
    ? [colors.text, colors.accent]
    : [colors.accent, colors.info];
  return (
    <>
      {ticks.map((tick) => (
        <Line
          key={tick}
          x1={0}
          x2={width}
          y1={getY(tick)}
          y2={getY(tick)}
          stroke={colors.border}
          strokeDasharray={tick === 0 ? undefined : [2, 3]}
        />
      ))}
      {values.map((value, index) => (
        <Rect
          key={index}
          x={index * pitch + (pitch - barWidth) / 2}
          y={getY(value)}
          width={barWidth}
          height={getY(0) - getY(value)}
          rx={Math.min(radii.sm, barWidth / 5)}
          fill={index === selectedIndex ? selectedFill : fill}
        />
      ))}
    </>
  );
}

interface DailyChartProps {
  days: DailyResults['days'];
  metric: MetricName;
}

/** One bar per day. A tap, a sideways drag or a screen reader's swipe selects the day to read out. */
function DailyChart({ days, metric }: DailyChartProps) {
  const { t } = useLingui();
  const { formatLocalDate, timeZone } = useDateFormat();
  const today = toWallClock(useNow(), timeZone).date;
  const { formatCompact, formatNumber } = useNumberFormat();
  const isRightToLeft = useDirection() === 'rtl';
  const [plotWidth, setPlotWidth] = useState(0);
  const [chosenDate, setChosenDate] = useState<string>();

  const values = days.map(({ totals }) => totals[metric] ?? 0);
  const maximum = Math.max(...values);
  const ticks = getAxisTicks(maximum);
  const chosenIndex = days.findIndex(({ date }) => date === chosenDate);
  const selectedIndex = chosenIndex >= 0 ? chosenIndex : values.lastIndexOf(maximum);
  const selectedDay = days[selectedIndex];
  if (!selectedDay) return null;
  const dateText = formatLocalDate(selectedDay.date);
  const valueText = formatNumber(selectedDay.totals[metric]);

  function selectIndex(index: number): void {
    const date = days[index]?.date;
    if (!date || index === selectedIndex) return;
    playHaptic('selection');
    setChosenDate(date);
  }

  const selectAt = ({ x }: { x: number }) =>
    selectIndex(Math.floor(((isRightToLeft ? plotWidth - x : x) / plotWidth) * days.length));
  const gesture = Gesture.Race(
    Gesture.Pan().runOnJS(true).activeOffsetX([-4, 4]).failOffsetY([-12, 12]).onUpdate(selectAt),
    Gesture.Tap().runOnJS(true).onStart(selectAt),
  );
  const axisDates = [days[0], days[Math.floor(days.length / 2)], days.at(-1)].flatMap(
    (day) => day?.date ?? [],
  );

  return (
    <View
      accessible
      // On iOS, `role="slider"` does not set the trait that enables VoiceOver's swipes.
      accessibilityRole="adjustable"
      accessibilityLabel={t(METRIC_LABELS[metric])}
      aria-valuetext={`${dateText}, ${valueText}`}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={({ nativeEvent }) =>
        selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      className="flex-row items-end gap-1.5"
    >
      <View
        className="mb-[11px] flex-col-reverse justify-between"
        style={{ height: PLOT_HEIGHT + 13 }}
      >
        {ticks.map((tick) => (
          <Text key={tick} {...AXIS_TEXT_PROPS}>
            {formatCompact(tick, 1_000)}
          </Text>
        ))}
      </View>
      <View className="flex-1 gap-1">
        <View className="flex-row">
          <View style={{ flex: selectedIndex }} />
          <View className="rounded-md bg-text px-2.5 py-1">
            <Text variant="caption" color="background" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {`${dateText} · `}
              <Text weight="bold">{valueText}</Text>
            </Text>
          </View>
          <View style={{ flex: days.length - 1 - selectedIndex }} />
        </View>
        <GestureDetector gesture={gesture}>
          <View
            collapsable={false}
            style={{ height: PLOT_HEIGHT }}
            onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}
          >
            <Canvas
              draw={(size) => (
                <Bars size={size} values={values} ticks={ticks} selectedIndex={selectedIndex} />
              )}
            />
          </View>
        </GestureDetector>
        <View className="flex-row">
          {axisDates.map((date, index) => (
            <Text key={date} align={AXIS_ALIGNMENTS[index]} className="flex-1" {...AXIS_TEXT_PROPS}>
              {date === today ? t`Today` : formatLocalDate(date, 'dayMonth')}
            </Text>
          ))}
        </View>
      </View>
    </View>
  );
}

export function DailyChartSection(props: DailyChartProps) {
  const { t } = useLingui();
  return (
    <Section isPadded>
      <DailyChart {...props} />
      <Text variant="caption" color="textTertiary">
        {t`A post counts on the day it was published.`}
      </Text>
    </Section>
  );
}
