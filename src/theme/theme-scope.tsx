import { vars } from 'nativewind';
import { useMemo } from 'react';
import { View, type ViewProps } from 'react-native';

import { type Direction, DirectionContext } from './direction';
import { type AppTheme, ThemeContext } from './theme';
import { type ThemeName, toKebabCase } from './tokens';
import { useNamedTheme } from './use-named-theme';

function createVariables({ colors, radii }: AppTheme) {
  return vars(
    Object.fromEntries([
      ...Object.entries(colors).map(([name, color]) => [`--color-${toKebabCase(name)}`, color]),
      ...Object.entries(radii).map(([name, radius]) => [`--radius-${name}`, `${radius}px`]),
    ] as [string, string][]),
  );
}

interface ThemeScopeProps extends ViewProps {
  themeName: ThemeName;
  direction: Direction;
}

/** Applies a theme and a layout direction to a subtree, such as the app or a network preview. */
export function ThemeScope({ themeName, direction, style, ...viewProps }: ThemeScopeProps) {
  const theme = useNamedTheme(themeName);
  const variables = useMemo(() => createVariables(theme), [theme]);
  return (
    <ThemeContext value={theme}>
      <DirectionContext value={direction}>
        <View style={[variables, { direction }, style]} {...{ dir: direction }} {...viewProps} />
      </DirectionContext>
    </ThemeContext>
  );
}
