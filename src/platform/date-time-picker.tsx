import { useLingui } from '@lingui/react/macro';
import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform } from 'react-native';

import { Button } from '@/components/ui';
import { useTheme } from '@/theme/theme';

import type { DateTimePickerProps } from './device-services';

// The native pickers work on instants. In UTC, every wall-clock reading is exactly one instant,
// whatever the phone's zone and its daylight saving.

function toDate(mode: DateTimePickerProps['mode'], value: string): Date {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

function toValue(mode: DateTimePickerProps['mode'], date: Date): string {
  return mode === 'date' ? date.toISOString().slice(0, 10) : date.toISOString().slice(11, 16);
}

export function DateTimePicker(props: DateTimePickerProps) {
  const { mode, value, onChange, accessibilityLabel, displayText, minimumDate } = props;
  const { i18n } = useLingui();
  const { colors, isDark } = useTheme();
  const pickerProps = {
    mode,
    value: toDate(mode, value),
    // eslint-disable-next-line no-restricted-syntax -- A prop of the native picker, not an Intl option.
    timeZoneName: 'UTC',
    minimumDate: mode === 'date' && minimumDate ? new Date(`${minimumDate}T00:00:00Z`) : undefined,
    onValueChange: (_event: unknown, date: Date) => onChange(toValue(mode, date)),
  };

  if (Platform.OS === 'android') {
    return (
      <Button
        label={displayText}
        accessibilityLabel={`${accessibilityLabel}, ${displayText}`}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        variant="outline"
        onPress={() => DateTimePickerAndroid.open(pickerProps)}
      />
    );
  }
  return (
    <NativePicker
      {...pickerProps}
      display="compact"
      locale={i18n.locale}
      accentColor={colors.accentText}
      themeVariant={isDark ? 'dark' : 'light'}
      accessibilityLabel={accessibilityLabel}
    />
  );
}
