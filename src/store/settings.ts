import AsyncStorage from '@react-native-async-storage/async-storage';
import { type Theme, themeSchema } from '@yonkoma/domain/accounts/schemas';
import { type Locale, localeSchema } from '@yonkoma/domain/common/locales';
import { matchLocale } from '@yonkoma/domain/common/match-locale';
import { getLocales } from 'expo-localization';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface SettingsState {
  theme: Theme;
  locale: Locale;
  setTheme: (theme: Theme) => void;
  setLocale: (locale: Locale) => void;
}

const storedSettingsSchema = z.object({ theme: themeSchema, locale: localeSchema.exactOptional() });

const phoneLocale = matchLocale(getLocales().map(({ languageTag }) => languageTag));

const useLoadingStore = create(() => ({ hasLoaded: false }));

export const useSettingsStore = create<SettingsState>()(
  persist(
    (set): SettingsState => ({
      theme: 'standard',
      locale: phoneLocale,
      setTheme: (theme) => set({ theme }),
      setLocale: (locale) => set({ locale }),
    }),
    {
      name: 'settings',
      storage: createJSONStorage(() => AsyncStorage),
      // The phone's own language is not stored, so the app follows when that changes.
      partialize: ({ theme, locale }) => (locale === phoneLocale ? { theme } : { theme, locale }),
      merge: (stored, current) => ({ ...current, ...storedSettingsSchema.safeParse(stored).data }),
      // Unlike `persist.hasHydrated`, this also fires after a failed read, which keeps the defaults.
      onRehydrateStorage: () => () => useLoadingStore.setState({ hasLoaded: true }),
    },
  ),
);

export function useHasLoadedSettings(): boolean {
  return useLoadingStore((state) => state.hasLoaded);
}
