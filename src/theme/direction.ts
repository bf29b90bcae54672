import type { Theme } from '@yonkoma/domain/accounts/schemas';
import { isRightToLeftLocale, type Locale } from '@yonkoma/domain/common/locales';
import { createContext, use } from 'react';

export type Direction = 'ltr' | 'rtl';

export function getDirection(theme: Theme, locale: Locale): Direction {
  return theme === 'manga' || isRightToLeftLocale(locale) ? 'rtl' : 'ltr';
}

// `I18nManager` stays left-to-right, because changing it needs a restart.
export const DirectionContext = createContext<Direction>('ltr');

export function useDirection(): Direction {
  return use(DirectionContext);
}

/** Multiplies a physical x offset, such as a drag's, into one that grows toward the end edge. */
export function useDirectionSign(): 1 | -1 {
  return useDirection() === 'rtl' ? -1 : 1;
}
