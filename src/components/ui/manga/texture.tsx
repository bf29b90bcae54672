import { memo, useId } from 'react';
import { Circle, ClipPath, Defs, Path, Pattern, Rect } from 'react-native-svg';

import { useTheme } from '@/theme/theme';
import type { ColorName } from '@/theme/tokens';

import { Canvas, type Size } from '../canvas';
import { createFocusLinesPath, createPanelPath, createSpeedLinesPath } from './geometry';

const DOT_PATTERNS = {
  fine: { pitch: 4, radius: 0.6 },
  light: { pitch: 5, radius: 0.85 },
  medium: { pitch: 5, radius: 1.5 },
  dense: { pitch: 3.4, radius: 0.95 },
};

export type Texture = keyof typeof DOT_PATTERNS | 'hatch' | 'speedLines' | 'focusLines';

interface TextureFillProps {
  texture: Texture;
  path: string;
  size: Size;
  color?: ColorName;
}

/** SVG elements that fill `path` with a texture. */
export function TextureFill({ texture, path, size, color = 'text' }: TextureFillProps) {
  const id = useId();
  const ink = useTheme().colors[color];

  if (texture === 'speedLines' || texture === 'focusLines') {
    const createPath = texture === 'speedLines' ? createSpeedLinesPath : createFocusLinesPath;
    return (
      <>
        <Defs>
          <ClipPath id={id}>
            <Path d={path} />
          </ClipPath>
        </Defs>
        <Path d={createPath(size)} fill={ink} clipPath={`url(#${id})`} />
      </>
    );
  }

  const dots = texture === 'hatch' ? null : DOT_PATTERNS[texture];
  const pitch = dots?.pitch ?? 4;
  return (
    <>
      <Defs>
        <Pattern
          id={id}
          width={pitch}
          height={pitch}
          patternUnits="userSpaceOnUse"
          patternTransform="rotate(45)"
        >
          {dots ? (
            <Circle cx={pitch / 2} cy={pitch / 2} r={dots.radius} fill={ink} />
          ) : (
            <Rect width={1.9} height={pitch} fill={ink} />
          )}
        </Pattern>
      </Defs>
      <Path d={path} fill={`url(#${id})`} />
    </>
  );
}

/** Fills its parent with a texture. Text above it needs a solid fill of its own. */
export const Screentone = memo(function Screentone({
  texture = 'light',
  color,
}: {
  texture?: Texture;
  color?: ColorName;
}) {
  return (
    <Canvas
      draw={(size) => (
        <TextureFill
          texture={texture}
          path={createPanelPath(size, {}, 0)}
          size={size}
          color={color}
        />
      )}
    />
  );
});
