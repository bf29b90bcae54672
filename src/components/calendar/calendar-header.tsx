import { useLingui } from '@lingui/react/macro';
import type { CalendarView, Period } from '@yonkoma/domain/calendar/periods';
import type { CalendarFilter } from '@yonkoma/domain/calendar/schemas';
import { addDays, type LocalDate } from '@yonkoma/domain/time/local-date';
import { View } from 'react-native';

import { ActivityBell } from '@/components/activity/activity-bell';
import { Header, IconButton, TopTabs, useSheet } from '@/components/ui';
import { useBrand } from '@/hooks/query/brands';
import { useConnection } from '@/hooks/query/connections';
import { joinFacts } from '@/i18n/join-facts';
import { useDateFormat } from '@/i18n/use-date-format';
import { useTheme } from '@/theme/theme';

import { FilterSheet } from './filter-sheet';
import { MonthSheet } from './month-sheet';

interface CalendarHeaderProps {
  view: CalendarView;
  period: Period;
  selectedDate: LocalDate;
  today: LocalDate;
  filter: CalendarFilter;
  onViewChange: (view: CalendarView) => void;
  onSelectDate: (date: LocalDate) => void;
  onFilterChange: (filter: CalendarFilter) => void;
}

export function CalendarHeader({
  view,
  period,
  selectedDate,
  today,
  filter,
  onViewChange,
  onSelectDate,
  onFilterChange,
}: CalendarHeaderProps) {
  const { t } = useLingui();
  const { isManga } = useTheme();
  const { formatLocalDate } = useDateFormat();
  const monthSheet = useSheet();
  const filterSheet = useSheet();
  const filterNames = joinFacts([
    useBrand(filter.brandId)?.name,
    useConnection(filter.connectionId)?.displayName,
  ]);
  const weekTitle = [period.start, addDays(period.start, period.dayCount - 1)]
    .map((date) => formatLocalDate(date, 'dayMonth'))
    .join(' – ');
  return (
    <>
      <Header
        title={view === 'month' ? formatLocalDate(selectedDate, 'monthYear') : weekTitle}
        subtitle={filterNames}
        hasBorder={false}
        onTitlePress={monthSheet.open}
        start={
          <IconButton
            icon="today-outline"
            accessibilityLabel={t`Today`}
            onPress={() => onSelectDate(today)}
          />
        }
        end={<ActivityBell />}
      />
      <View className="flex-row">
        <View className="flex-1">
          <TopTabs
            tabs={[
              { key: 'month', label: t`Month` },
              { key: 'week', label: t`Week` },
            ]}
            value={view}
            onChange={onViewChange}
          />
        </View>
        <View className={isManga ? '-ms-2 pe-1.5 pt-0.5' : 'border-b border-border pe-1.5'}>
          <IconButton
            icon="filter-outline"
            size={22}
            color={filterNames ? 'accentText' : 'text'}
            accessibilityLabel={t`Filters`}
            onPress={filterSheet.open}
          />
        </View>
      </View>
      <MonthSheet date={selectedDate} onSelect={onSelectDate} {...monthSheet.sheetProps} />
      <FilterSheet filter={filter} onChange={onFilterChange} {...filterSheet.sheetProps} />
    </>
  );
}
