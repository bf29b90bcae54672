import { View } from 'react-native';

import { Icon, Text } from '@/components/ui';
import { useDeviceServices } from '@/contexts/device-services';
import { useDateFormat } from '@/i18n/use-date-format';
import type { DateTimePickerProps } from '@/platform/device-services';

type PickerRowProps = Pick<DateTimePickerProps, 'mode' | 'value' | 'onChange' | 'minimumDate'> & {
  label: string;
};

/** A label beside the platform's date or time picker. */
export function PickerRow({ label, ...pickerProps }: PickerRowProps) {
  const { DateTimePicker } = useDeviceServices();
  const { formatLocalDate, formatLocalTime } = useDateFormat();
  const isDate = pickerProps.mode === 'date';
  return (
    <View className="min-h-14 flex-row items-center gap-3 px-4">
      <Icon name={isDate ? 'calendar-clear-outline' : 'time-outline'} size={22} />
      <Text variant="input" weight="medium" className="flex-1">
        {label}
      </Text>
      <DateTimePicker
        accessibilityLabel={label}
        displayText={
          isDate ? formatLocalDate(pickerProps.value, 'full') : formatLocalTime(pickerProps.value)
        }
        {...pickerProps}
      />
    </View>
  );
}
