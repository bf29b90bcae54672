import type { TextStyle } from 'react-native';

import { FONT_FAMILIES, type FontWeight, type Typography } from './typography';

export type Fonts = Record<FontWeight, Pick<TextStyle, 'fontFamily' | 'fontWeight'>>;

/** Each weight is a family of its own. */
const BUNDLED_FONTS: Fonts = {
  regular: { fontFamily: FONT_FAMILIES.regular },
  medium: { fontFamily: FONT_FAMILIES.medium },
  semibold: { fontFamily: FONT_FAMILIES.semibold },
  bold: { fontFamily: FONT_FAMILIES.bold },
  extrabold: { fontFamily: FONT_FAMILIES.extrabold },
  display: { fontFamily: FONT_FAMILIES.display },
};

/** For scripts that Inter lacks, whose fallback glyphs would not take the weight of its families. */
const SYSTEM_FONTS: Fonts = {
  regular: { fontWeight: '400' },
  medium: { fontWeight: '500' },
  semibold: { fontWeight: '600' },
  bold: { fontWeight: '700' },
  extrabold: { fontWeight: '800' },
  display: { fontWeight: '900' },
};

/** Dela Gothic One has kana and kanji, and only one weight, which must not be emboldened. */
const JAPANESE_FONTS: Fonts = {
  ...SYSTEM_FONTS,
  display: { fontFamily: FONT_FAMILIES.display, fontWeight: '400' },
};

/** Below this size, the strokes of Dela Gothic One's kanji merge. */
const MIN_KANJI_DISPLAY_SIZE = 16;

/** `minLineHeight` is a multiple of the font size, with room for the script's stacked marks. */
const SCRIPT_STYLES = {
  latin: { fonts: BUNDLED_FONTS, minLineHeight: 1 },
  greek: { fonts: BUNDLED_FONTS, minLineHeight: 1 },
  cyrillic: { fonts: BUNDLED_FONTS, minLineHeight: 1 },
  vietnamese: { fonts: BUNDLED_FONTS, minLineHeight: 1.3 },
  japanese: { fonts: JAPANESE_FONTS, minLineHeight: 1.3 },
  han: { fonts: SYSTEM_FONTS, minLineHeight: 1.3 },
  hangul: { fonts: SYSTEM_FONTS, minLineHeight: 1.3 },
  hebrew: { fonts: SYSTEM_FONTS, minLineHeight: 1.3 },
  arabic: { fonts: SYSTEM_FONTS, minLineHeight: 1.5 },
  bengali: { fonts: SYSTEM_FONTS, minLineHeight: 1.5 },
  devanagari: { fonts: SYSTEM_FONTS, minLineHeight: 1.5 },
  thai: { fonts: SYSTEM_FONTS, minLineHeight: 1.5 },
};
export type Script = keyof typeof SCRIPT_STYLES;

export function getFonts(script: Script): Fonts {
  return SCRIPT_STYLES[script].fonts;
}

export function adaptTypography(typography: Typography, script: Script): Typography {
  const { fonts, minLineHeight } = SCRIPT_STYLES[script];
  const entries = Object.entries(typography).map(([variant, { letterSpacing, ...token }]) => [
    variant,
    {
      ...token,
      ...(script === 'japanese' &&
        token.weight === 'display' &&
        token.fontSize < MIN_KANJI_DISPLAY_SIZE && { weight: 'extrabold' }),
      lineHeight: Math.max(token.lineHeight, Math.round(token.fontSize * minLineHeight)),
      // The tracking is tuned for the bundled fonts, and would break up joined letters.
      ...(fonts === BUNDLED_FONTS && { letterSpacing }),
    },
  ]);
  return Object.fromEntries(entries) as Typography;
}
