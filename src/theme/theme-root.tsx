import '../global.css';

import { DelaGothicOne_400Regular } from '@expo-google-fonts/dela-gothic-one/400Regular';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import FontAwesome6 from '@expo/vector-icons/FontAwesome6';
import Ionicons from '@expo/vector-icons/Ionicons';
import { I18nProvider } from '@lingui/react';
import { type FontSource, useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type PropsWithChildren, useEffect, useMemo } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';

import { ConfirmProvider } from '@/components/ui/confirm';
import { ToastHost } from '@/components/ui/toast';
import { i18n } from '@/i18n/i18n';
import { useHasLoadedSettings, useSettingsStore } from '@/store/settings';

import { getDirection } from './direction';
import { createPaperTheme } from './library-themes';
import { ThemeScope } from './theme-scope';
import { useNamedTheme } from './use-named-theme';

const FONT_ASSETS: Record<string, FontSource> = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  Inter_800ExtraBold,
  DelaGothicOne_400Regular,
  ...(Ionicons.font as Record<string, FontSource>),
  ...(FontAwesome6 as { font: Record<string, FontSource> }).font,
};

/** Provides the theme, direction and language. Renders nothing until fonts and settings load. */
export function ThemeRoot({ children }: PropsWithChildren) {
  const [hasLoadedFonts, fontError] = useFonts(FONT_ASSETS);
  const hasLoadedSettings = useHasLoadedSettings();
  const themeSetting = useSettingsStore((settings) => settings.theme);
  const locale = useSettingsStore((settings) => settings.locale);
  const standardThemeName = useColorScheme() === 'dark' ? 'dark' : 'light';
  const theme = useNamedTheme(themeSetting === 'manga' ? 'manga' : standardThemeName);
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  if (!hasLoadedSettings || !(hasLoadedFonts || fontError)) return null;
  return (
    <I18nProvider i18n={i18n}>
      <ThemeScope
        testID="theme-root"
        themeName={theme.name}
        direction={getDirection(themeSetting, locale)}
        style={{ flex: 1, backgroundColor: theme.colors.background }}
      >
        <StatusBar style={theme.isDark ? 'light' : 'dark'} />
        <PaperProvider theme={paperTheme}>
          <ConfirmProvider>{children}</ConfirmProvider>
          <ToastHost />
        </PaperProvider>
      </ThemeScope>
    </I18nProvider>
  );
}
