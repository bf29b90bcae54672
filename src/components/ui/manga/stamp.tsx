import { type PropsWithChildren, useEffect } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useTheme } from '@/theme/theme';
import { DURATIONS } from '@/theme/tokens';

import { mergeClasses } from '../merge-classes';
import { COMPACT_FONT_SCALE, Text } from '../text';

interface StampProps {
  label: string;
  /** A small stamp is for list rows, and does not animate. */
  size?: 'small' | 'large';
  className?: string;
}

function Impression({ children }: PropsWithChildren) {
  const scale = useSharedValue(1.4);
  useEffect(() => scale.set(withTiming(1, { duration: DURATIONS.stamp })), [scale]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  return <Animated.View style={animatedStyle}>{children}</Animated.View>;
}

export function Stamp({ label, size = 'large', className }: StampProps) {
  const { typography } = useTheme();
  const isSmall = size === 'small';
  const mark = (
    <View
      className="rounded-[4px] border-2 border-accent bg-background p-[1.5px]"
      style={{ transform: [{ rotate: '-7deg' }] }}
    >
      <View
        className={mergeClasses(
          'rounded-[2px] border border-accent',
          isSmall ? 'px-1.5' : 'px-2 py-0.5',
        )}
      >
        <Text
          variant={isSmall ? 'caption' : 'label'}
          weight={typography.section.weight}
          color="accentText"
          align="center"
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        >
          {label}
        </Text>
      </View>
    </View>
  );
  return (
    <View className={mergeClasses('shrink', className)}>
      {isSmall ? mark : <Impression>{mark}</Impression>}
    </View>
  );
}
