import './polyfills';

import { i18n } from '@lingui/core';
import type { Locale } from '@yonkoma/domain/common/locales';

import { useSettingsStore } from '@/store/settings';

import { loadMessages } from './catalogs';

function activateLocale(locale: Locale): void {
  i18n.loadAndActivate({ locale, messages: loadMessages(locale) });
}

activateLocale(useSettingsStore.getState().locale);
useSettingsStore.subscribe(({ locale }) => {
  if (locale !== i18n.locale) activateLocale(locale);
});

/** Lingui's shared instance, whose language follows the settings store. */
export { i18n };
