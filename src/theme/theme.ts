import { createContext, use } from 'react';

import { adaptTypography, type Fonts, getFonts, type Script } from './fonts';
import { type Palette, palettes, RADII, type Radii, type ThemeName } from './tokens';
import { mangaTypography, standardTypography, type Typography } from './typography';

export interface AppTheme {
  name: ThemeName;
  isManga: boolean;
  isDark: boolean;
  colors: Palette;
  radii: Radii;
  typography: Typography;
  fonts: Fonts;
}

export function createTheme(name: ThemeName, script: Script): AppTheme {
  const isManga = name === 'manga';
  return {
    name,
    isManga,
    isDark: name === 'dark',
    colors: palettes[name],
    radii: isManga ? { sm: 0, md: 0, lg: 0, xl: 0, '2xl': 0 } : RADII,
    typography: adaptTypography(isManga ? mangaTypography : standardTypography, script),
    fonts: getFonts(script),
  };
}

export const ThemeContext = createContext(createTheme('light', 'latin'));

export function useTheme(): AppTheme {
  return use(ThemeContext);
}
