import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useTheme } from '@/theme/theme';
import { type ColorName, DURATIONS } from '@/theme/tokens';

import { mergeClasses } from './merge-classes';

interface ProgressBarProps {
  /** From 0 to 100. */
  percent: number;
  accessibilityLabel: string;
  color?: ColorName;
  className?: string;
}

export function ProgressBar({
  percent,
  accessibilityLabel,
  color = 'accent',
  className,
}: ProgressBarProps) {
  const { colors, isManga } = useTheme();
  const fillStyle = useAnimatedStyle(() => ({
    width: withTiming(`${percent}%` as const, { duration: DURATIONS.fill }),
  }));
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className={mergeClasses(
        'flex-row overflow-hidden',
        isManga ? 'h-2.5 border-2 border-text' : 'h-1 rounded-full bg-border',
        className,
      )}
    >
      <Animated.View
        style={[{ backgroundColor: colors[color], borderRadius: isManga ? 0 : 2 }, fillStyle]}
      />
    </View>
  );
}
