import { memo } from 'react';
import { Path } from 'react-native-svg';
import { shallow } from 'zustand/shallow';

import { useTheme } from '@/theme/theme';
import { type ColorName, PANEL_BORDER_WIDTH } from '@/theme/tokens';

import { Canvas } from '../canvas';
import { createPanelPath, type Slant } from './geometry';
import { type Texture, TextureFill } from './texture';

interface InkFrameProps {
  slant?: Slant;
  fill?: ColorName;
  texture?: Texture;
  borderWidth?: number;
  isDashed?: boolean;
}

/** A recycled list row passes a new but equal `slant`, which must not draw the frame again. */
function arePropsEqual(
  { slant, ...props }: InkFrameProps,
  { slant: nextSlant, ...nextProps }: InkFrameProps,
): boolean {
  return shallow(slant, nextSlant) && shallow(props, nextProps);
}

/** A slanted, inked panel behind its later siblings. SVG, because Android ignores skew transforms. */
export const InkFrame = memo(function InkFrame({
  slant = {},
  fill = 'background',
  texture,
  borderWidth = PANEL_BORDER_WIDTH,
  isDashed,
}: InkFrameProps) {
  const { colors } = useTheme();
  return (
    <Canvas
      draw={(size) => {
        const path = createPanelPath(size, slant, borderWidth / 2);
        return (
          <>
            <Path
              d={path}
              fill={colors[fill]}
              stroke={colors.text}
              strokeWidth={borderWidth}
              strokeDasharray={isDashed ? [3, 2] : undefined}
            />
            {texture && <TextureFill texture={texture} path={path} size={size} />}
          </>
        );
      }}
    />
  );
}, arePropsEqual);

/** Crops its earlier siblings, such as a photo, to a slanted panel by covering the corners. */
export const InkMask = memo(function InkMask({ slant = {} }: Pick<InkFrameProps, 'slant'>) {
  const { colors } = useTheme();
  return (
    <Canvas
      draw={(size) => {
        const path = createPanelPath(size, slant, PANEL_BORDER_WIDTH / 2);
        return (
          <>
            <Path
              d={createPanelPath(size, {}, -1) + path}
              fillRule="evenodd"
              fill={colors.background}
            />
            <Path d={path} fill="none" stroke={colors.text} strokeWidth={PANEL_BORDER_WIDTH} />
          </>
        );
      }}
    />
  );
}, arePropsEqual);
