import Ionicons from '@expo/vector-icons/Ionicons';

import { useDirection } from '@/theme/direction';
import { useTheme } from '@/theme/theme';
import type { ColorName } from '@/theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

const DIRECTIONAL_ICON =
  /-(back|forward|undo|redo)|^(paper-plane|send|log-in|log-out|enter|exit|open|list)/;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the label. Directional icons mirror. */
export function Icon({ name, size = 20, color = 'text' }: IconProps) {
  const { colors, isManga } = useTheme();
  const isMirrored = useDirection() === 'rtl' && DIRECTIONAL_ICON.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={[
        isMirrored && { transform: [{ scaleX: -1 }] },
        // A glyph has no stroke width, so a tight shadow thickens it to the weight of the ink lines.
        // iOS draws no shadow without an offset.
        isManga && {
          textShadowColor: colors[color],
          textShadowOffset: { width: 0, height: 0 },
          textShadowRadius: 0.6,
        },
      ]}
    />
  );
}
