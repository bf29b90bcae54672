import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from '@react-navigation/native';
import { canMoveEntry, groupEntriesByDate } from '@yonkoma/domain/calendar/entries';
import { type CalendarView, getVisiblePeriod, shiftPeriod } from '@yonkoma/domain/calendar/periods';
import type { CalendarFilter } from '@yonkoma/domain/calendar/schemas';
import type { LocalDate } from '@yonkoma/domain/time/local-date';
import { toWallClock } from '@yonkoma/domain/time/time-zone';
import { useMemo, useState } from 'react';

import { CalendarHeader } from '@/components/calendar/calendar-header';
import { MonthView } from '@/components/calendar/month-view';
import { MoveSheet } from '@/components/calendar/move-sheet';
import { useEntryDrop } from '@/components/calendar/use-entry-drop';
import type { CalendarViewProps } from '@/components/calendar/view-props';
import { WeekView } from '@/components/calendar/week-view';
import { Banner, ErrorState, Screen, SkeletonRows, useSheet } from '@/components/ui';
import { useDeviceServices } from '@/contexts/device-services';
import { useWorkspace } from '@/contexts/workspace';
import { useCalendarPrefetch, useCalendarQuery } from '@/hooks/query/calendar';
import { useIsOnline } from '@/hooks/use-is-online';
import { useNow } from '@/hooks/use-now';
import { getErrorMessage } from '@/i18n/errors';
import type { TabProps } from '@/navigation/param-lists';

export function CalendarScreen({ navigation }: TabProps<'Calendar'>) {
  const { t } = useLingui();
  const { timeZone, role } = useWorkspace();
  const isOnline = useIsOnline();
  const firstWeekday = useDeviceServices().getFirstWeekday();
  const now = toWallClock(useNow(), timeZone);
  const [view, setView] = useState<CalendarView>('month');
  const [selectedDate, setSelectedDate] = useState(now.date);
  const [filter, setFilter] = useState<CalendarFilter>({});
  const [movedVersionId, setMovedVersionId] = useState<string>();
  const moveSheet = useSheet();

  const shiftDate = (date: LocalDate, offset: number) => shiftPeriod(view, date, offset, now.date);
  const getPeriod = (offset: number) =>
    getVisiblePeriod(view, shiftDate(selectedDate, offset), firstWeekday);
  const period = getPeriod(0);
  const { data: entries, error, refetch } = useCalendarQuery(period, filter, useIsFocused());
  useCalendarPrefetch(getPeriod(-1), filter, entries !== undefined);
  useCalendarPrefetch(getPeriod(1), filter, entries !== undefined);
  const entriesByDate = useMemo(
    () => entries && groupEntriesByDate(entries, timeZone),
    [entries, timeZone],
  );
  const hasFailed = error !== null && entries === undefined;

  const viewProps: CalendarViewProps = {
    period,
    selectedDate,
    now,
    entriesByDate: hasFailed && view === 'week' ? new Map() : entriesByDate,
    actions: {
      open: ({ id }) => navigation.navigate('VersionEditor', { versionId: id }),
      canMove: (entry) => isOnline && canMoveEntry(entry, role),
      chooseTime: ({ id }) => {
        setMovedVersionId(id);
        moveSheet.open();
      },
    },
    onSelectDate: (date) => {
      setSelectedDate(date);
      setView('month');
    },
    onShift: (offset) => setSelectedDate((date) => shiftDate(date, offset)),
    onDrop: useEntryDrop(),
    onRefresh: refetch,
  };

  return (
    <Screen>
      <CalendarHeader
        view={view}
        period={period}
        selectedDate={selectedDate}
        today={now.date}
        filter={filter}
        onSelectDate={setSelectedDate}
        onViewChange={setView}
        onFilterChange={setFilter}
      />
      {view === 'month' ? (
        <MonthView
          {...viewProps}
          fallback={
            hasFailed ? (
              <ErrorState error={error} onRetry={refetch} />
            ) : (
              <SkeletonRows rowCount={3} />
            )
          }
        />
      ) : (
        <>
          {hasFailed && (
            <Banner
              tone="danger"
              message={getErrorMessage(error)}
              action={{ label: t`Try again`, onPress: () => void refetch() }}
            />
          )}
          <WeekView {...viewProps} />
        </>
      )}
      {movedVersionId && (
        <MoveSheet key={movedVersionId} versionId={movedVersionId} {...moveSheet.sheetProps} />
      )}
    </Screen>
  );
}
