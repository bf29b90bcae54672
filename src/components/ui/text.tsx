import { createContext, type Ref, use } from 'react';
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { type AppTheme, useTheme } from '@/theme/theme';
import type { ColorName } from '@/theme/tokens';
import type { FontWeight, TextVariant, Typography } from '@/theme/typography';

export interface TextProps extends NativeTextProps {
  /** Defaults to `body`. Nested text inherits the variant, color and weight that it does not set. */
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'start' | 'center' | 'end';
  /** Gives every digit the same width, for times and counts. */
  isTabular?: boolean;
  ref?: Ref<NativeText>;
}

// React Native resolves `left` and `right` against the layout direction, and drops `text-start`.
const ALIGNMENT_CLASSES = { start: 'text-left', center: 'text-center', end: 'text-right' };

const MAX_FONT_SCALE = 2;
const MAX_FONT_SIZE = 32;
const MAX_DISPLAY_FONT_SCALE = 1.4;

/** Body text doubles. Headings grow less, as the system's do, or single words would overflow a line. */
function getMaxFontScale({ fontSize, weight }: Typography[TextVariant]): number {
  const fontLimit = weight === 'display' ? MAX_DISPLAY_FONT_SCALE : MAX_FONT_SCALE;
  return Math.max(COMPACT_FONT_SCALE, Math.min(fontLimit, MAX_FONT_SIZE / fontSize));
}

/** The cap for the labels of buttons and chips, which stay on screen beside the content. */
export const CONTROL_FONT_SCALE = 1.5;

/** The cap for text in bars and tiles whose width cannot grow with it. */
export const COMPACT_FONT_SCALE = 1.2;

const IsNestedContext = createContext(false);

export function getFontStyle(
  { typography, fonts }: AppTheme,
  variant: TextVariant,
  weight?: FontWeight,
): TextStyle {
  const { weight: variantWeight, ...metrics } = typography[variant];
  return { ...metrics, ...fonts[weight ?? variantWeight] };
}

export function Text({
  variant,
  color,
  weight,
  align = 'start',
  isTabular,
  className = '',
  style,
  children,
  ...textProps
}: TextProps) {
  const theme = useTheme();
  const { colors, typography, fonts } = theme;
  const isNested = use(IsNestedContext);
  const textStyle: TextStyle = {
    ...(variant || !isNested
      ? getFontStyle(theme, variant ?? 'body', weight)
      : weight && fonts[weight]),
    ...((color || !isNested) && { color: colors[color ?? 'text'] }),
    ...(isTabular && { fontVariant: ['tabular-nums'] }),
  };
  return (
    <IsNestedContext value>
      <NativeText
        maxFontSizeMultiplier={
          isNested ? undefined : getMaxFontScale(typography[variant ?? 'body'])
        }
        // A phone aligns a paragraph by its first span, so nested text must inherit the alignment.
        className={isNested ? className : `${ALIGNMENT_CLASSES[align]} ${className}`}
        style={[textStyle, style]}
        {...textProps}
      >
        {children}
      </NativeText>
    </IsNestedContext>
  );
}
