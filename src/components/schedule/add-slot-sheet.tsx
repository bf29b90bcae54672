import { useLingui } from '@lingui/react/macro';
import type { Slot } from '@yonkoma/domain/slots/schemas';
import { getWeekday, type LocalDate } from '@yonkoma/domain/time/local-date';
import { useState } from 'react';
import { View } from 'react-native';

import { Button, Chip, Divider, Footer, Sheet, type SheetProps } from '@/components/ui';
import { useDateFormat } from '@/i18n/use-date-format';

import { PickerRow } from './picker-row';

const MONDAY_TO_FRIDAY = [1, 2, 3, 4, 5];

interface AddSlotSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  /** Any week's dates, from the first weekday on. */
  weekDates: LocalDate[];
  isSaving: boolean;
  onAdd: (slots: Slot[]) => void;
}

export function AddSlotSheet({ weekDates, isSaving, onAdd, ...sheetProps }: AddSlotSheetProps) {
  const { t } = useLingui();
  const { formatLocalDate } = useDateFormat();
  const [time, setTime] = useState('09:00');
  const [weekdays, setWeekdays] = useState(MONDAY_TO_FRIDAY);
  const footer = (
    <Footer note={weekdays.length === 0 ? t`Choose at least one day.` : undefined}>
      <Button
        label={t`Add`}
        isDisabled={weekdays.length === 0}
        isLoading={isSaving}
        onPress={() => onAdd(weekdays.map((weekday) => ({ weekday, time })))}
      />
    </Footer>
  );
  return (
    <Sheet title={t`Add a time`} footer={footer} {...sheetProps}>
      <PickerRow label={t`Time`} mode="time" value={time} onChange={setTime} />
      <Divider />
      <View className="flex-row flex-wrap gap-x-2 gap-y-3 p-4">
        {weekDates.map((date) => {
          const weekday = getWeekday(date);
          const isSelected = weekdays.includes(weekday);
          return (
            <Chip
              key={date}
              label={formatLocalDate(date, 'weekdayLong')}
              icon={isSelected ? 'checkmark' : 'add'}
              isSelected={isSelected}
              onPress={() =>
                setWeekdays(
                  isSelected ? weekdays.filter((day) => day !== weekday) : [...weekdays, weekday],
                )
              }
            />
          );
        })}
      </View>
    </Sheet>
  );
}
