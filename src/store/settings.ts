import AsyncStorage from '@react-native-async-storage/async-storage';
import { type Theme, themeSchema } from '@yonkoma/domain/accounts/schemas';
import { type Locale, localeSchema } from '@yonkoma/domain/common/locales';
import { getLocales } from 'expo-localization';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { matchLocale } from '@/i18n/languages';

interface SettingsState {
  theme: Theme;
  locale: Locale;
  setTheme: (theme: Theme) => void;
  setLocale: (locale: Locale) => void;
}

const storedSettingsSchema = z.object({ theme: themeSchema, locale: localeSchema });

const useLoadingStore = create(() => ({ hasLoaded: false }));

export const useSettingsStore = create<SettingsState>()(
  persist(
    (set): SettingsState => ({
      theme: 'standard',
      locale: matchLocale(getLocales().map(({ languageTag }) => languageTag)),
      setTheme: (theme) => set({ theme }),
      setLocale: (locale) => set({ locale }),
    }),
    {
      name: 'settings',
      storage: createJSONStorage(() => AsyncStorage),
      merge: (stored, current) => ({ ...current, ...storedSettingsSchema.safeParse(stored).data }),
      // Unlike `persist.hasHydrated`, this also fires after a failed read, which keeps the defaults.
      onRehydrateStorage: () => () => useLoadingStore.setState({ hasLoaded: true }),
    },
  ),
);

export function useHasLoadedSettings(): boolean {
  return useLoadingStore((state) => state.hasLoaded);
}
