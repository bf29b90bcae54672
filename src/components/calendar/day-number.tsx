import { getDayOfMonth, type LocalDate } from '@yonkoma/domain/time/local-date';
import { View } from 'react-native';

import { COMPACT_FONT_SCALE, mergeClasses, Text } from '@/components/ui';
import { useNumberFormat } from '@/i18n/use-number-format';

interface DayNumberProps {
  date: LocalDate;
  today: LocalDate;
  isSelected?: boolean;
  variant?: 'meta' | 'input';
}

/** A day of the month: inverted for today and muted in the past. */
export function DayNumber({ date, today, isSelected, variant = 'meta' }: DayNumberProps) {
  const { formatNumber } = useNumberFormat();
  const isToday = date === today;
  const isPast = date < today;
  const plainColor = isPast ? 'textTertiary' : 'text';
  return (
    <View className={mergeClasses('rounded-full', isToday && 'bg-text px-1.5')}>
      <Text
        variant={variant}
        weight={isPast ? 'regular' : 'semibold'}
        color={isToday ? 'background' : isSelected ? 'accentText' : plainColor}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        align="center"
        isTabular
      >
        {formatNumber(getDayOfMonth(date))}
      </Text>
    </View>
  );
}
