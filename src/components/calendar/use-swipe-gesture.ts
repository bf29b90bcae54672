import { Gesture } from 'react-native-gesture-handler';
import {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useDirectionSign } from '@/theme/direction';
import { DURATIONS } from '@/theme/tokens';

const ACTIVATION_DISTANCE = 16;
const COMMIT_DISTANCE = 64;
/** A flick counts for the distance that its speed covers in this time. */
const MOMENTUM_SECONDS = 0.1;

/** The view follows a sideways swipe, leaves, and comes back from the other side with the next period. */
export function useSwipeGesture(width: number, onShift: (offset: number) => void) {
  const directionSign = useDirectionSign();
  const translation = useSharedValue(0);

  const gesture = Gesture.Pan()
    .withTestId('calendar-swipe')
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => translation.set(translationX))
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const distance = translationX + velocityX * MOMENTUM_SECONDS;
      const settle = withTiming(0, { duration: DURATIONS.tab, easing: Easing.out(Easing.cubic) });
      if (!isCompleted || Math.abs(distance) < COMMIT_DISTANCE) {
        translation.set(settle);
        return;
      }
      const side = Math.sign(distance);
      const leave = withTiming(side * width, { duration: DURATIONS.tab / 2 }, () =>
        scheduleOnRN(onShift, -side * directionSign),
      );
      translation.set(withSequence(leave, withTiming(-side * width, { duration: 0 }), settle));
    });

  const style = useAnimatedStyle(() => ({ transform: [{ translateX: translation.get() }] }));
  return { gesture, style };
}
