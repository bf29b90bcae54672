import { type PropsWithChildren, type ReactNode, useId } from 'react';
import { ScrollView, View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { playHaptic } from '@/theme/haptics';
import { useTheme } from '@/theme/theme';

import { Canvas } from './canvas';
import { Icon, type IconName } from './icon';
import { mergeClasses } from './merge-classes';
import { CONTROL_FONT_SCALE, Text } from './text';
import { getHitSlop, Touchable } from './touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** Draws an outline and a chevron, for a chip that opens an OptionSheet. */
  hasMenu?: boolean;
  icon?: IconName;
  /** A 22-point picture before the label, such as a brand's logo. */
  leading?: ReactNode;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  isSelected = false,
  hasMenu,
  icon,
  leading,
  isDisabled,
  accessibilityLabel = label,
}: ChipProps) {
  const { isManga } = useTheme();
  const color = isSelected ? 'background' : 'text';
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-selected={isSelected}
      isDisabled={isDisabled}
      hitSlop={getHitSlop(32)}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      className={mergeClasses(
        'min-h-8 max-w-56 flex-row items-center gap-1.5 px-3',
        isManga
          ? 'border-2 border-text bg-background'
          : ['rounded-full', hasMenu ? 'border border-border' : 'bg-surface'],
        isSelected && 'border-text bg-text',
        leading !== undefined && 'ps-1.5',
        isDisabled && 'opacity-40',
      )}
    >
      {leading}
      {icon && <Icon name={icon} size={15} color={color} />}
      <Text
        maxFontSizeMultiplier={CONTROL_FONT_SCALE}
        variant="meta"
        weight={isManga ? 'bold' : isSelected ? 'semibold' : 'medium'}
        color={color}
        numberOfLines={1}
        className="shrink"
      >
        {label}
      </Text>
      {hasMenu && <Icon name="chevron-down" size={14} color={color} />}
    </Touchable>
  );
}

function EdgeFade() {
  const id = useId();
  const { colors } = useTheme();
  return (
    <View className="pointer-events-none absolute inset-y-0 -start-4 w-5">
      <Canvas
        draw={(size) => (
          <>
            <Defs>
              <LinearGradient id={id}>
                <Stop offset={0} stopColor={colors.background} stopOpacity={0} />
                <Stop offset={0.8} stopColor={colors.background} />
              </LinearGradient>
            </Defs>
            <Rect {...size} fill={`url(#${id})`} />
          </>
        )}
      />
    </View>
  );
}

/** A row of chips that scrolls sideways. `end` stays in view beside it. */
export function ChipRow({ children, end }: PropsWithChildren<{ end?: ReactNode }>) {
  const { isManga } = useTheme();
  return (
    <View className="flex-row items-center">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        className="flex-1"
        contentContainerClassName={mergeClasses(
          'items-center gap-2 py-2',
          isManga ? 'px-3' : 'px-4',
        )}
      >
        {children}
      </ScrollView>
      {end && (
        <View className={mergeClasses('max-w-[45%] py-2 ps-2', isManga ? 'pe-3' : 'pe-4')}>
          <EdgeFade />
          {end}
        </View>
      )}
    </View>
  );
}
