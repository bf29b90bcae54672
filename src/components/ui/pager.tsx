import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { useDirectionSign } from '@/theme/direction';
import { playHaptic } from '@/theme/haptics';
import { DURATIONS } from '@/theme/tokens';

const SWIPE_DISTANCE = 64;

interface PagerProps<Key extends string> {
  tabs: readonly { key: Key }[];
  value: Key;
  onChange: (key: Key) => void;
  renderPage: (key: Key) => ReactNode;
}

/** The pages of TopTabs, one swipe apart. A page mounts on its first visit and then keeps its state. */
export function Pager<Key extends string>({ tabs, value, onChange, renderPage }: PagerProps<Key>) {
  const directionSign = useDirectionSign();
  const offset = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const [visitedKeys, setVisitedKeys] = useState([value]);
  if (!visitedKeys.includes(value)) setVisitedKeys([...visitedKeys, value]);

  const findNeighbor = (translationX: number) =>
    tabs[tabs.findIndex((tab) => tab.key === value) - Math.sign(translationX) * directionSign];

  const swipe = Gesture.Pan()
    .withTestId('pager-swipe')
    .runOnJS(true)
    .activeOffsetX([-24, 24])
    .failOffsetY([-12, 12])
    .onUpdate(({ translationX }) => offset.set(findNeighbor(translationX) ? translationX / 2 : 0))
    .onEnd(({ translationX }, isCompleted) => {
      const neighbor = findNeighbor(translationX);
      if (isCompleted && neighbor && Math.abs(translationX) > SWIPE_DISTANCE) {
        playHaptic('selection');
        onChange(neighbor.key);
        offset.set(-Math.sign(translationX) * SWIPE_DISTANCE);
      }
      offset.set(withTiming(0, { duration: DURATIONS.tab }));
    });

  return (
    <GestureDetector gesture={swipe} touchAction="pan-y" userSelect="text">
      <View collapsable={false} style={{ flex: 1, overflow: 'hidden' }}>
        <Animated.View style={[{ flex: 1 }, animatedStyle]}>
          {tabs
            .filter(({ key }) => visitedKeys.includes(key))
            .map(({ key }) => (
              <View key={key} style={{ flex: 1, display: key === value ? 'flex' : 'none' }}>
                {renderPage(key)}
              </View>
            ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
