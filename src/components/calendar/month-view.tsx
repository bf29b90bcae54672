import {
  addDays,
  DAYS_PER_WEEK,
  getMonthStart,
  listDates,
  type LocalDate,
} from '@yonkoma/domain/time/local-date';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { COMPACT_FONT_SCALE, mergeClasses, Screentone, Text } from '@/components/ui';
import { useDateFormat } from '@/i18n/use-date-format';
import { useTheme } from '@/theme/theme';

import { Agenda } from './agenda';
import { CalendarSurface, MANGA_INSET } from './calendar-surface';
import { DayCell } from './day-cell';
import { useDropTarget } from './drag-context';
import type { CalendarViewProps } from './view-props';

const ROW_HEIGHT = 56;
const STANDARD_INSET = 6;

function WeekdayHeader({ firstDate }: { firstDate: LocalDate }) {
  const { isManga } = useTheme();
  const { formatLocalDate } = useDateFormat();
  return (
    <View
      aria-hidden
      className={mergeClasses(
        'flex-row py-1.5',
        isManga ? 'mx-3 bg-text px-[3px]' : 'mx-1.5 border-b border-border',
      )}
    >
      {listDates(firstDate, DAYS_PER_WEEK).map((date) => (
        <Text
          key={date}
          variant="caption"
          weight={isManga ? 'bold' : 'medium'}
          color={isManga ? 'background' : 'textTertiary'}
          align="center"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          className="flex-1"
        >
          {formatLocalDate(date, 'weekday')}
        </Text>
      ))}
    </View>
  );
}

function DropOutline() {
  const target = useDropTarget();
  if (!target) return null;
  return (
    <View
      className={mergeClasses(
        'absolute rounded-lg border-2',
        target.isAllowed ? 'border-accent' : 'border-danger-fill',
      )}
      style={{
        top: target.row * ROW_HEIGHT,
        height: ROW_HEIGHT,
        start: `${(100 * target.column) / DAYS_PER_WEEK}%`,
        width: `${100 / DAYS_PER_WEEK}%`,
        pointerEvents: 'none',
      }}
    />
  );
}

/** The cells of a week that belong to another month. */
function Gap({ dayCount, hasTexture }: { dayCount: number; hasTexture: boolean }) {
  if (dayCount === 0) return null;
  return (
    <View style={{ flex: dayCount, borderEndWidth: hasTexture ? 1 : 0 }}>
      {hasTexture && <Screentone texture="speedLines" />}
    </View>
  );
}

interface MonthViewProps extends CalendarViewProps {
  /** Shown in place of the agenda's rows while the month loads or after an error. */
  fallback: ReactNode;
}

export function MonthView({
  period,
  selectedDate,
  now,
  entriesByDate,
  actions,
  onSelectDate,
  fallback,
  ...callbacks
}: MonthViewProps) {
  const { isManga } = useTheme();
  const weekCount = period.dayCount / DAYS_PER_WEEK;
  const inset = isManga ? MANGA_INSET : STANDARD_INSET;
  const month = getMonthStart(selectedDate);

  function renderWeek(weekIndex: number) {
    const weekStart = addDays(period.start, weekIndex * DAYS_PER_WEEK);
    const dates = listDates(weekStart, DAYS_PER_WEEK).filter(
      (date) => getMonthStart(date) === month,
    );
    const gapLength = DAYS_PER_WEEK - dates.length;
    return (
      <View
        key={weekStart}
        className="flex-row border-b border-border"
        style={{ height: ROW_HEIGHT }}
      >
        {weekIndex === 0 && <Gap dayCount={gapLength} hasTexture={isManga} />}
        {dates.map((date) => (
          <DayCell
            key={date}
            date={date}
            today={now.date}
            entries={entriesByDate?.get(date) ?? []}
            isSelected={date === selectedDate}
            onSelect={onSelectDate}
            canMove={actions.canMove}
          />
        ))}
        {weekIndex > 0 && <Gap dayCount={gapLength} hasTexture={false} />}
      </View>
    );
  }

  return (
    <CalendarSurface
      grid={{ startInset: inset, endInset: inset, rowHeight: ROW_HEIGHT, weekCount }}
      firstDate={period.start}
      header={<WeekdayHeader firstDate={period.start} />}
      {...callbacks}
    >
      <View className={isManga ? 'mx-3 border-x-[3px] border-b-2 border-text' : 'mx-1.5'}>
        {Array.from({ length: weekCount }, (_, weekIndex) => renderWeek(weekIndex))}
        <DropOutline />
      </View>
      <Agenda
        key={selectedDate}
        date={selectedDate}
        entries={entriesByDate && (entriesByDate.get(selectedDate) ?? [])}
        actions={actions}
        fallback={fallback}
      />
    </CalendarSurface>
  );
}
