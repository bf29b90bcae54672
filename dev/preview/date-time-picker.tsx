import type { DateTimePickerProps } from '@/platform/device-services';
import { useTheme } from '@/theme/theme';
import { FONT_FAMILIES } from '@/theme/typography';

export function DateTimePicker({
  mode,
  value,
  onChange,
  accessibilityLabel,
  minimumDate,
}: DateTimePickerProps) {
  const { colors, radii, isDark } = useTheme();
  return (
    <input
      type={mode}
      value={value}
      min={mode === 'date' ? minimumDate : undefined}
      aria-label={accessibilityLabel}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        height: 44,
        minWidth: 0,
        paddingInline: 12,
        border: 'none',
        borderRadius: radii.lg,
        background: colors.surface,
        color: colors.text,
        colorScheme: isDark ? 'dark' : 'light',
        fontFamily: FONT_FAMILIES.medium,
        fontSize: 16,
      }}
    />
  );
}
