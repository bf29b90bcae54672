import { createContext, use } from 'react';

import { type Palette, palettes, RADII, type Radii, type ThemeName } from './tokens';
import { mangaTypography, standardTypography, type Typography } from './typography';

export interface AppTheme {
  name: ThemeName;
  isManga: boolean;
  isDark: boolean;
  colors: Palette;
  radii: Radii;
  typography: Typography;
}

function createTheme(name: ThemeName): AppTheme {
  const isManga = name === 'manga';
  return {
    name,
    isManga,
    isDark: name === 'dark',
    colors: palettes[name],
    radii: isManga ? { sm: 0, md: 0, lg: 0, xl: 0, '2xl': 0 } : RADII,
    typography: isManga ? mangaTypography : standardTypography,
  };
}

export const themes: Record<ThemeName, AppTheme> = {
  light: createTheme('light'),
  dark: createTheme('dark'),
  manga: createTheme('manga'),
};

export const ThemeContext = createContext(themes.light);

export function useTheme(): AppTheme {
  return use(ThemeContext);
}
