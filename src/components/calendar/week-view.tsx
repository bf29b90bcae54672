import { useLingui } from '@lingui/react/macro';
import type { LocalEntry } from '@yonkoma/domain/calendar/entries';
import {
  DAYS_PER_WEEK,
  listDates,
  type LocalDate,
  MINUTES_PER_HOUR,
  toLocalTime,
  toMinuteOfDay,
} from '@yonkoma/domain/time/local-date';
import { formatUtcOffset, getStartOfDay } from '@yonkoma/domain/time/time-zone';
import { useState } from 'react';
import { View } from 'react-native';

import {
  COMPACT_FONT_SCALE,
  mergeClasses,
  Spinner,
  Text,
  Touchable,
  useSheet,
} from '@/components/ui';
import { useDateFormat } from '@/i18n/use-date-format';
import { useTheme } from '@/theme/theme';

import { CalendarSurface, MANGA_INSET } from './calendar-surface';
import { ClusterSheet } from './cluster-sheet';
import { DayColumn } from './day-column';
import { DayNumber } from './day-number';
import { useDropTarget } from './drag-context';
import { TILE_HEIGHT } from './entry-tile';
import { usePhoneTime } from './use-phone-time';
import type { CalendarViewProps } from './view-props';
import { DAY_HEIGHT, getMinuteOffset, getWeekGrid, GUTTER_WIDTH } from './week-metrics';

const HOUR_STARTS = Array.from({ length: 24 }, (_, hour) => hour * MINUTES_PER_HOUR);
const FIRST_VISIBLE_MINUTE = 6.75 * MINUTES_PER_HOUR;
const COLUMN_PERCENT = 100 / DAYS_PER_WEEK;

interface WeekHeaderProps {
  firstDate: LocalDate;
  today: LocalDate;
  isLoading: boolean;
  onSelectDate: (date: LocalDate) => void;
  onShift: (offset: number) => void;
}

/** A day opens its agenda. Screen readers, which cannot swipe the week, turn it from here. */
function WeekHeader({ firstDate, today, isLoading, onSelectDate, onShift }: WeekHeaderProps) {
  const { t } = useLingui();
  const { isManga } = useTheme();
  const { formatLocalDate, timeZone } = useDateFormat();
  const weekStart = getStartOfDay(firstDate, timeZone);
  const isPhoneTimeDifferent = usePhoneTime(weekStart) !== undefined;
  return (
    <View
      className={mergeClasses('flex-row border-border', isManga ? 'mx-3 border-[3px]' : 'border-b')}
    >
      <View className="items-center justify-center" style={{ width: GUTTER_WIDTH }}>
        {isLoading && <Spinner />}
        {!isLoading && isPhoneTimeDifferent && (
          <Text
            variant="tabLabel"
            color="textTertiary"
            align="center"
            allowFontScaling={false}
            style={{ fontSize: 10 }}
          >
            {formatUtcOffset(weekStart, timeZone)}
          </Text>
        )}
      </View>
      {listDates(firstDate, DAYS_PER_WEEK).map((date) => (
        <Touchable
          key={date}
          accessibilityLabel={formatLocalDate(date, 'long')}
          onPress={() => onSelectDate(date)}
          accessibilityActions={[
            { name: 'previous', label: t`Previous week` },
            { name: 'next', label: t`Next week` },
          ]}
          onAccessibilityAction={({ nativeEvent }) =>
            onShift(nativeEvent.actionName === 'next' ? 1 : -1)
          }
          className="flex-1 items-center gap-0.5 py-1.5"
        >
          <Text
            variant="caption"
            weight="medium"
            color="textTertiary"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          >
            {formatLocalDate(date, 'weekday')}
          </Text>
          <DayNumber date={date} today={today} variant="input" />
        </Touchable>
      ))}
    </View>
  );
}

function HourLines() {
  const { isManga } = useTheme();
  const { formatLocalTime } = useDateFormat();
  return HOUR_STARTS.map((minuteOfDay) => (
    <View
      key={minuteOfDay}
      aria-hidden
      className="absolute inset-x-0 h-4 flex-row items-center"
      style={{ top: getMinuteOffset(minuteOfDay) - 8 }}
    >
      <Text
        variant="tabLabel"
        weight="regular"
        color="textTertiary"
        align="center"
        allowFontScaling={false}
        isTabular
        style={{ width: GUTTER_WIDTH }}
      >
        {formatLocalTime(toLocalTime(minuteOfDay))}
      </Text>
      <View className={mergeClasses('h-px flex-1 bg-border', isManga && 'opacity-25')} />
    </View>
  ));
}

/** The dragged entry's column, time and outline. */
function DropIndicator() {
  const { formatLocalTime } = useDateFormat();
  const target = useDropTarget();
  if (!target) return null;
  const top = getMinuteOffset(toMinuteOfDay(target.time));
  const fillClass = target.isAllowed ? 'bg-accent-fill' : 'bg-danger-fill';
  return (
    <View className="absolute inset-0" style={{ pointerEvents: 'none' }}>
      <View className="absolute inset-y-0 end-0" style={{ start: GUTTER_WIDTH }}>
        <View
          className="absolute inset-y-0"
          style={{ start: `${target.column * COLUMN_PERCENT}%`, width: `${COLUMN_PERCENT}%` }}
        >
          <View className={mergeClasses('flex-1 opacity-10', fillClass)} />
          <View
            className={mergeClasses(
              'absolute inset-x-0.5 rounded-md border-2',
              target.isAllowed ? 'border-accent-text' : 'border-danger-fill',
            )}
            style={{ top: top + 1, height: TILE_HEIGHT }}
          />
        </View>
      </View>
      <View className="absolute inset-x-0 h-[18px] flex-row items-center" style={{ top: top - 9 }}>
        <View
          className={mergeClasses('mx-0.5 h-full justify-center rounded-sm', fillClass)}
          style={{ width: GUTTER_WIDTH - 4 }}
        >
          <Text
            variant="tabLabel"
            weight="bold"
            color="onFill"
            align="center"
            allowFontScaling={false}
            isTabular
          >
            {formatLocalTime(target.time)}
          </Text>
        </View>
        <View className={mergeClasses('h-px flex-1 opacity-60', fillClass)} />
      </View>
    </View>
  );
}

export function WeekView({
  period,
  now,
  entriesByDate,
  actions,
  onSelectDate,
  ...callbacks
}: CalendarViewProps) {
  const { isManga } = useTheme();
  const clusterSheet = useSheet();
  const [clusterEntries, setClusterEntries] = useState<LocalEntry[]>([]);

  function openCluster(entries: LocalEntry[]): void {
    setClusterEntries(entries);
    clusterSheet.open();
  }

  return (
    <>
      <CalendarSurface
        grid={getWeekGrid(isManga ? MANGA_INSET : 0)}
        firstDate={period.start}
        initialScrollOffset={getMinuteOffset(FIRST_VISIBLE_MINUTE)}
        header={
          <WeekHeader
            firstDate={period.start}
            today={now.date}
            isLoading={!entriesByDate}
            onSelectDate={onSelectDate}
            onShift={callbacks.onShift}
          />
        }
        {...callbacks}
      >
        <View
          className={mergeClasses(
            'flex-row',
            isManga && 'mx-3 border-x-[3px] border-b-[3px] border-text',
          )}
          style={{ height: DAY_HEIGHT }}
        >
          <HourLines />
          <View style={{ width: GUTTER_WIDTH }} />
          {listDates(period.start, period.dayCount).map((date) => (
            <DayColumn
              key={date}
              date={date}
              now={now}
              entries={entriesByDate?.get(date) ?? []}
              actions={actions}
              onOpenCluster={openCluster}
            />
          ))}
          <DropIndicator />
        </View>
      </CalendarSurface>
      <ClusterSheet entries={clusterEntries} actions={actions} {...clusterSheet.sheetProps} />
    </>
  );
}
