import { useLingui } from '@lingui/react/macro';
import type { Slot } from '@yonkoma/domain/slots/schemas';
import { getWeekday, type LocalDate } from '@yonkoma/domain/time/local-date';
import { toInstant, type WallClock } from '@yonkoma/domain/time/time-zone';
import { View } from 'react-native';

import { usePhoneTime } from '@/components/calendar/use-phone-time';
import { Badge, Chip, IconLabel, ListItem, Text } from '@/components/ui';
import { useWorkspace } from '@/contexts/workspace';
import { useDateFormat } from '@/i18n/use-date-format';

interface WeeklySlotsProps {
  weekDates: LocalDate[];
  slots: Slot[];
  isDisabled: boolean;
  /** Absent for a role that may only read. */
  onRemove?: (slot: Slot) => void;
}

function SlotPhoneTime(wallClock: WallClock) {
  const phoneTime = usePhoneTime(toInstant(wallClock, useWorkspace().timeZone));
  return phoneTime ? <IconLabel icon="phone-portrait-outline" label={phoneTime} /> : null;
}

export function WeeklySlots({ weekDates, slots, isDisabled, onRemove }: WeeklySlotsProps) {
  const { t } = useLingui();
  const { formatLocalDate, formatLocalTime } = useDateFormat();

  function renderSlot(slot: Slot, day: string) {
    const time = formatLocalTime(slot.time);
    if (!onRemove) return <Badge key={time} label={time} icon="time-outline" />;
    return (
      <Chip
        key={time}
        label={time}
        icon="close"
        accessibilityLabel={t`Remove ${day} ${time}`}
        isDisabled={isDisabled}
        onPress={() => onRemove(slot)}
      />
    );
  }

  return weekDates.map((date) => {
    const day = formatLocalDate(date, 'weekdayLong');
    const daySlots = slots.filter(({ weekday }) => weekday === getWeekday(date));
    return (
      <ListItem key={date} className="flex-row items-center gap-2">
        <Text
          variant="rowTitle"
          color={daySlots.length > 0 ? 'text' : 'textTertiary'}
          className="w-[28%]"
        >
          {day}
        </Text>
        <View className="flex-1 gap-1">
          <View className="flex-row flex-wrap gap-x-1.5 gap-y-3">
            {daySlots.map((slot) => renderSlot(slot, day))}
          </View>
          {daySlots.map(({ time }) => (
            <SlotPhoneTime key={time} date={date} time={time} />
          ))}
        </View>
      </ListItem>
    );
  });
}
