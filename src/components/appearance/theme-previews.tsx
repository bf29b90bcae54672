import Svg, { G, Path, Rect } from 'react-native-svg';

import { createBubblePath, createBurstPath } from '@/components/ui/manga/geometry';
import { TextureFill } from '@/components/ui/manga/texture';
import { useTheme } from '@/theme/theme';
import { palettes } from '@/theme/tokens';

const VIEW_BOX = '0 0 140 140';
const ROW_OFFSETS = [0, 1, 2, 3].map((index) => 42 + index * 27);

export function StandardPreview() {
  const { colors, isManga } = useTheme();
  const lineColor = isManga ? palettes.light.borderStrong : colors.border;
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX} preserveAspectRatio="xMidYMax meet">
      <Rect
        x={24}
        y={14}
        width={92}
        height={150}
        rx={14}
        fill={colors.background}
        stroke={colors.borderStrong}
        strokeWidth={2}
      />
      <Rect x={55} y={26} width={30} height={5} rx={2.5} fill={colors.text} />
      {ROW_OFFSETS.map((y) => (
        <G key={y}>
          <Path d={`M25 ${y - 3}h90`} stroke={lineColor} strokeWidth={0.75} />
          <Rect
            x={32}
            y={y + 2}
            width={17}
            height={17}
            rx={4}
            fill={isManga ? lineColor : colors.accent}
          />
          <Rect x={55} y={y + 4} width={42} height={4} rx={2} fill={colors.textSecondary} />
          <Path
            d={`M55 ${y + 15}h54`}
            stroke={lineColor}
            strokeWidth={3}
            strokeDasharray={[11, 3]}
          />
        </G>
      ))}
    </Svg>
  );
}

const TOP_PANEL = 'M31 40H109V82L31 79Z';
const TONED_PANEL = 'M74 86L109 87V118H71Z';

/** Drawn inside a manga ThemeScope, so that it is ink on paper in every theme. */
export function MangaPreview() {
  const { text: ink, background: paper, accent } = useTheme().colors;
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX} preserveAspectRatio="xMidYMax meet">
      <G transform="rotate(-6 70 140)">
        <Rect
          x={24}
          y={14}
          width={92}
          height={150}
          rx={14}
          fill={paper}
          stroke={ink}
          strokeWidth={2.5}
        />
        <Rect x={55} y={26} width={30} height={5} fill={ink} />
        <TextureFill texture="fine" path={TOP_PANEL} size={{ width: 140, height: 140 }} />
        <TextureFill texture="dense" path={TONED_PANEL} size={{ width: 140, height: 140 }} />
        <G stroke={ink} strokeWidth={2} fill="none" strokeLinejoin="round">
          <Path d={`${TOP_PANEL}${TONED_PANEL}M31 84L69 86L66 118H31Z`} />
          <Path d="M31 123H109V160H31Z" fill={ink} />
          <Path
            d={createBurstPath({ width: 50, height: 34 })}
            transform="translate(45 43)"
            fill={accent}
            strokeWidth={1.2}
          />
          <Path
            d={createBubblePath({ width: 29, height: 20 }, 5)}
            transform="translate(34 91)"
            strokeWidth={1.5}
          />
        </G>
      </G>
    </Svg>
  );
}
