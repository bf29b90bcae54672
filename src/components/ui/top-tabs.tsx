import { useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useDirectionSign } from '@/theme/direction';
import { playHaptic } from '@/theme/haptics';
import { useTheme } from '@/theme/theme';
import { CONTROL_BORDER_WIDTH, DURATIONS } from '@/theme/tokens';

import { CountBadge } from './badge';
import type { Slant } from './manga/geometry';
import { InkFrame } from './manga/ink-frame';
import { mergeClasses } from './merge-classes';
import { COMPACT_FONT_SCALE, Text } from './text';
import { Touchable } from './touchable';
import { useIsNarrowScreen } from './use-is-narrow-screen';

const SLOT_SLANT = 6;

/** A longer label makes every label of its row smaller. */
const MAX_LARGE_LABEL_LENGTH = 10;

/** Slants the inner edges of a row of manga tabs, and keeps its two outer edges upright. */
export function getSlotSlant(index: number, slotCount: number): Slant {
  return { start: index === 0 ? 0 : SLOT_SLANT, end: index === slotCount - 1 ? 0 : SLOT_SLANT };
}

function Underline({ index, tabWidth }: { index: number; tabWidth: number }) {
  const offset = useDirectionSign() * index * tabWidth;
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(offset, { duration: DURATIONS.tab }) }],
  }));
  return (
    <View className="absolute inset-x-0 -bottom-px flex-row">
      <Animated.View style={[{ width: tabWidth, alignItems: 'center' }, animatedStyle]}>
        <View className="h-[3px] w-16 rounded-full bg-accent" />
      </Animated.View>
    </View>
  );
}

export interface Tab<Key extends string> {
  key: Key;
  label: string;
  count?: number;
}

interface TopTabsProps<Key extends string> {
  tabs: readonly Tab<Key>[];
  value: Key;
  onChange: (key: Key) => void;
}

export function TopTabs<Key extends string>({ tabs, value, onChange }: TopTabsProps<Key>) {
  const { isManga } = useTheme();
  const isNarrowScreen = useIsNarrowScreen();
  const [width, setWidth] = useState(0);
  const selectedIndex = tabs.findIndex((tab) => tab.key === value);
  const hasLongLabel = tabs.some(({ label }) => label.length > MAX_LARGE_LABEL_LENGTH);
  const standardVariant = hasLongLabel ? 'label' : 'rowTitle';
  return (
    <View
      role="tablist"
      className={mergeClasses('flex-row', isManga ? 'mx-3 mb-2 mt-1.5' : 'border-b border-border')}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {tabs.map(({ key, label, count = 0 }, index) => {
        const isSelected = index === selectedIndex;
        const mangaColor = isSelected ? 'background' : 'text';
        const standardColor = isSelected ? 'text' : 'textTertiary';
        return (
          <Touchable
            key={key}
            role="tab"
            accessibilityLabel={label}
            accessibilityValue={count > 0 ? { text: String(count) } : undefined}
            aria-selected={isSelected}
            hitSlop={isManga ? { top: 2, bottom: 2 } : undefined}
            onPress={() => {
              playHaptic('selection');
              onChange(key);
            }}
            className={mergeClasses(
              'flex-1 flex-row items-center justify-center',
              isNarrowScreen ? 'gap-0.5 px-0.5' : 'gap-1 px-1',
              isManga ? 'min-h-10' : 'min-h-11',
            )}
          >
            {isManga && (
              <InkFrame
                slant={getSlotSlant(index, tabs.length)}
                fill={isSelected ? 'text' : 'background'}
                borderWidth={CONTROL_BORDER_WIDTH}
              />
            )}
            <Text
              variant={isManga ? 'section' : standardVariant}
              color={isManga ? mangaColor : standardColor}
              align="center"
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={isNarrowScreen ? 1 : COMPACT_FONT_SCALE}
              className="shrink"
            >
              {label}
            </Text>
            {count > 0 && (
              <View className={isManga ? 'absolute -top-1.5 end-1' : undefined}>
                <CountBadge count={count} isAlert={isManga} />
              </View>
            )}
          </Touchable>
        );
      })}
      {!isManga && width > 0 && <Underline index={selectedIndex} tabWidth={width / tabs.length} />}
    </View>
  );
}
