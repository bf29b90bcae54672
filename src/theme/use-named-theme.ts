import { useMemo } from 'react';

import { LANGUAGES } from '@/i18n/languages';
import { useSettingsStore } from '@/store/settings';

import { type AppTheme, createTheme } from './theme';
import type { ThemeName } from './tokens';

/** The theme `name`, with the fonts for the script of the app's language. */
export function useNamedTheme(name: ThemeName): AppTheme {
  const script = useSettingsStore(({ locale }) => LANGUAGES[locale].script);
  return useMemo(() => createTheme(name, script), [name, script]);
}
