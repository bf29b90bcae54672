import { View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

import { useTheme } from '@/theme/theme';
import type { ColorName } from '@/theme/tokens';

/** The four panels on a 100-point grid, in reading order. The last has a speech tail. */
const LOGO_PANELS = [
  '3,3 41,3 36,45 3,47',
  '54,3 97,3 97,40 49,44',
  '3,60 53,57 48,97 3,97',
  '66,56 97,53 97,109 85,97 61,97',
];

interface LogoProps {
  size?: number;
  panelColors?: [ColorName, ColorName, ColorName, ColorName];
}

export function Logo({ size = 26, panelColors = ['text', 'text', 'text', 'accent'] }: LogoProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size * 1.12} viewBox="0 0 100 112">
        {LOGO_PANELS.map((points, index) => {
          const color = colors[panelColors[index] ?? 'text'];
          return (
            <Polygon
              key={points}
              points={points}
              fill={color}
              stroke={color}
              strokeWidth={4}
              strokeLinejoin="round"
            />
          );
        })}
      </Svg>
    </View>
  );
}
