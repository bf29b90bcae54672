import { useLingui } from '@lingui/react/macro';
import { type PropsWithChildren, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '@/theme/theme';
import { DURATIONS } from '@/theme/tokens';

import { Screentone } from './manga/texture';
import { mergeClasses } from './merge-classes';
import { ListItem } from './row';

/** A placeholder block; size it with classes. */
export function Skeleton({ className }: { className: string }) {
  const { isManga } = useTheme();
  return (
    <View
      className={mergeClasses(
        'overflow-hidden rounded-md',
        !isManga && 'bg-border opacity-70',
        className,
      )}
    >
      {isManga && <Screentone />}
    </View>
  );
}

/** Pulses its Skeleton blocks together, and reads as "Loading". */
export function SkeletonGroup({ children }: PropsWithChildren) {
  const { t } = useLingui();
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.5, { duration: DURATIONS.skeleton / 2 }), -1, true)),
    [opacity],
  );
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <View accessible aria-busy accessibilityLabel={t`Loading`} className="shrink overflow-hidden">
      <Animated.View style={pulseStyle}>{children}</Animated.View>
    </View>
  );
}

export function SkeletonRows({ rowCount = 7 }: { rowCount?: number }) {
  return (
    <SkeletonGroup>
      {Array.from({ length: rowCount }, (_, index) => (
        <ListItem key={index} className="flex-row items-center gap-3 py-3.5">
          <Skeleton className="size-11 rounded-lg" />
          <View className="flex-1 gap-2">
            <Skeleton className={index % 2 === 0 ? 'h-3.5 w-3/5' : 'h-3.5 w-2/5'} />
            <Skeleton className="h-3 w-4/5" />
          </View>
        </ListItem>
      ))}
    </SkeletonGroup>
  );
}
