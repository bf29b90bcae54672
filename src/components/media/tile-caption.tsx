import { View } from 'react-native';

import { COMPACT_FONT_SCALE, Icon, type IconName, Text } from '@/components/ui';
import type { ColorName } from '@/theme/tokens';

interface TileCaptionProps {
  label: string;
  icon?: IconName;
  color?: ColorName;
}

export function TileCaption({ label, icon, color = 'textTertiary' }: TileCaptionProps) {
  return (
    <View className="flex-row items-center gap-1 pt-1">
      {icon && <Icon name={icon} size={13} color={color} />}
      <Text
        variant="caption"
        color={color}
        weight={color === 'textTertiary' ? undefined : 'semibold'}
        numberOfLines={1}
        maxFontSizeMultiplier={COMPACT_FONT_SCALE}
        isTabular
        className="shrink"
      >
        {label}
      </Text>
    </View>
  );
}
