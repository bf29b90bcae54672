import { View } from 'react-native';

import { COMPACT_FONT_SCALE, mergeClasses, Text, Touchable } from '@/components/ui';
import { playHaptic } from '@/theme/haptics';

interface DayToggleProps {
  caption: string;
  text: string;
  accessibilityLabel: string;
  isSelected: boolean;
  onPress: () => void;
}

export function DayToggle({
  caption,
  text,
  accessibilityLabel,
  isSelected,
  onPress,
}: DayToggleProps) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      accessibilityLabel={accessibilityLabel}
      className="flex-1 items-center gap-1"
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
    >
      <Text
        variant="caption"
        weight="medium"
        color="textTertiary"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
      >
        {caption}
      </Text>
      <View
        className={mergeClasses(
          'size-9 items-center justify-center rounded-full',
          isSelected && 'bg-accent-fill',
        )}
      >
        <Text
          variant="input"
          weight={isSelected ? 'bold' : 'medium'}
          color={isSelected ? 'onFill' : 'text'}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE}
          isTabular
        >
          {text}
        </Text>
      </View>
    </Touchable>
  );
}
