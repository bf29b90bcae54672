export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  extrabold: 'Inter_800ExtraBold',
  display: 'DelaGothicOne_400Regular',
} as const;
export type FontWeight = keyof typeof FONT_FAMILIES;

interface TextStyleToken {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  letterSpacing?: number;
}

const standard = {
  display: { fontSize: 32, lineHeight: 36, weight: 'extrabold', letterSpacing: -0.8 },
  title: { fontSize: 20, lineHeight: 26, weight: 'bold', letterSpacing: -0.4 },
  screenTitle: { fontSize: 17, lineHeight: 22, weight: 'bold', letterSpacing: -0.2 },
  header: { fontSize: 17, lineHeight: 22, weight: 'bold', letterSpacing: -0.2 },
  panelTitle: { fontSize: 16, lineHeight: 21, weight: 'semibold', letterSpacing: -0.2 },
  input: { fontSize: 16, lineHeight: 23, weight: 'regular' },
  button: { fontSize: 16, lineHeight: 20, weight: 'semibold' },
  rowTitle: { fontSize: 15, lineHeight: 20, weight: 'semibold' },
  body: { fontSize: 15, lineHeight: 21, weight: 'regular' },
  label: { fontSize: 14, lineHeight: 18, weight: 'semibold' },
  section: { fontSize: 13, lineHeight: 18, weight: 'semibold' },
  meta: { fontSize: 13, lineHeight: 18, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 16, weight: 'regular' },
  tabLabel: { fontSize: 11, lineHeight: 13, weight: 'medium' },
} satisfies Record<string, TextStyleToken>;

export type TextVariant = keyof typeof standard;
export type Typography = Record<TextVariant, TextStyleToken>;

export const standardTypography: Typography = standard;

export const mangaTypography: Typography = {
  ...standard,
  display: { fontSize: 27, lineHeight: 36, weight: 'display' },
  title: { fontSize: 18, lineHeight: 26, weight: 'display' },
  screenTitle: { fontSize: 20, lineHeight: 28, weight: 'display' },
  header: { fontSize: 16, lineHeight: 22, weight: 'display' },
  panelTitle: { fontSize: 16, lineHeight: 22, weight: 'display' },
  button: { fontSize: 15, lineHeight: 20, weight: 'display' },
  rowTitle: { fontSize: 15, lineHeight: 20, weight: 'bold' },
  label: { fontSize: 13, lineHeight: 18, weight: 'bold' },
  section: { fontSize: 13, lineHeight: 18, weight: 'display' },
  meta: { fontSize: 13, lineHeight: 18, weight: 'medium' },
  caption: { fontSize: 12, lineHeight: 16, weight: 'medium' },
  tabLabel: { fontSize: 11, lineHeight: 13, weight: 'bold', letterSpacing: -0.3 },
};
