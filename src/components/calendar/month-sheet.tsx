import { useLingui } from '@lingui/react/macro';
import { getMonthStart, type LocalDate } from '@yonkoma/domain/time/local-date';
import { useState } from 'react';
import { View } from 'react-native';

import { Button, IconButton, Sheet, type SheetProps, Text } from '@/components/ui';
import { useDateFormat } from '@/i18n/use-date-format';

const MONTHS_PER_YEAR = 12;

interface MonthPickerProps {
  date: LocalDate;
  onSelect: (monthStart: LocalDate) => void;
}

function MonthPicker({ date, onSelect }: MonthPickerProps) {
  const { t } = useLingui();
  const { formatLocalDate } = useDateFormat();
  const [yearStart, setYearStart] = useState(`${date.slice(0, 4)}-01-01`);
  const months = Array.from({ length: MONTHS_PER_YEAR }, (_, index) =>
    getMonthStart(yearStart, index),
  );
  return (
    <>
      <View className="flex-row items-center justify-between">
        <IconButton
          icon="chevron-back"
          accessibilityLabel={t`Previous year`}
          onPress={() => setYearStart(getMonthStart(yearStart, -MONTHS_PER_YEAR))}
        />
        <Text variant="header" isTabular>
          {yearStart.slice(0, 4)}
        </Text>
        <IconButton
          icon="chevron-forward"
          accessibilityLabel={t`Next year`}
          onPress={() => setYearStart(getMonthStart(yearStart, MONTHS_PER_YEAR))}
        />
      </View>
      <View className="flex-row flex-wrap gap-2">
        {months.map((month) => (
          <Button
            key={month}
            label={formatLocalDate(month, 'month')}
            accessibilityLabel={formatLocalDate(month, 'monthYear')}
            variant={month === getMonthStart(date) ? 'primary' : 'secondary'}
            className="w-[30%] grow"
            onPress={() => onSelect(month)}
          />
        ))}
      </View>
    </>
  );
}

export function MonthSheet({
  date,
  onSelect,
  ...sheetProps
}: MonthPickerProps & Pick<SheetProps, 'isOpen' | 'onClose'>) {
  const { t } = useLingui();
  return (
    <Sheet title={t`Go to month`} isPadded {...sheetProps}>
      <MonthPicker
        date={date}
        onSelect={(monthStart) => {
          sheetProps.onClose();
          onSelect(monthStart);
        }}
      />
    </Sheet>
  );
}
