import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo } from 'react';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { type AppTheme, useTheme } from './theme';
import { FONT_FAMILIES } from './typography';

const paperFonts = configureFonts({ config: { fontFamily: FONT_FAMILIES.regular } });

/** Maps every Material role, because Paper draws an unmapped one in Material's purple. */
export function createPaperTheme({ colors, isDark }: AppTheme): MD3Theme {
  return {
    ...(isDark ? MD3DarkTheme : MD3LightTheme),
    fonts: paperFonts,
    colors: {
      primary: colors.accentFill,
      onPrimary: colors.onFill,
      primaryContainer: colors.accentSurface,
      onPrimaryContainer: colors.accentText,
      secondary: colors.textSecondary,
      onSecondary: colors.background,
      secondaryContainer: colors.surface,
      onSecondaryContainer: colors.text,
      tertiary: colors.textSecondary,
      onTertiary: colors.background,
      tertiaryContainer: colors.surface,
      onTertiaryContainer: colors.text,
      error: colors.danger,
      onError: colors.background,
      errorContainer: colors.dangerSurface,
      onErrorContainer: colors.danger,
      background: colors.background,
      onBackground: colors.text,
      surface: colors.background,
      onSurface: colors.text,
      surfaceVariant: colors.surface,
      onSurfaceVariant: colors.textSecondary,
      surfaceDisabled: colors.surface,
      onSurfaceDisabled: colors.textTertiary,
      outline: colors.borderStrong,
      outlineVariant: colors.border,
      inverseSurface: colors.text,
      inverseOnSurface: colors.background,
      inversePrimary: colors.background,
      shadow: colors.overlay,
      scrim: colors.overlay,
      backdrop: colors.scrim,
      elevation: {
        level0: 'transparent',
        level1: colors.background,
        level2: colors.background,
        level3: colors.background,
        level4: colors.background,
        level5: colors.background,
      },
    },
  };
}

export function useNavigationTheme(): NavigationTheme {
  const { colors, isDark } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.accentText,
        background: colors.background,
        card: colors.background,
        text: colors.text,
        border: colors.border,
        notification: colors.dangerFill,
      },
    }),
    [colors, isDark],
  );
}
