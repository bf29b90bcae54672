import type { Messages } from '@lingui/core';
import type { Locale } from '@yonkoma/domain/common/locales';

interface Catalog {
  messages: Messages;
}

// `require` inside a function defers the evaluation of each catalog until its language is chosen.
const CATALOG_LOADERS: Record<Locale, () => Catalog> = {
  en: () => require('../../locale/en/messages.po') as Catalog,
  ja: () => require('../../locale/ja/messages.po') as Catalog,
  ko: () => require('../../locale/ko/messages.po') as Catalog,
  'zh-Hans': () => require('../../locale/zh-Hans/messages.po') as Catalog,
  'zh-Hant': () => require('../../locale/zh-Hant/messages.po') as Catalog,
  th: () => require('../../locale/th/messages.po') as Catalog,
  vi: () => require('../../locale/vi/messages.po') as Catalog,
  id: () => require('../../locale/id/messages.po') as Catalog,
  ms: () => require('../../locale/ms/messages.po') as Catalog,
  fil: () => require('../../locale/fil/messages.po') as Catalog,
  hi: () => require('../../locale/hi/messages.po') as Catalog,
  bn: () => require('../../locale/bn/messages.po') as Catalog,
  ar: () => require('../../locale/ar/messages.po') as Catalog,
  he: () => require('../../locale/he/messages.po') as Catalog,
  fa: () => require('../../locale/fa/messages.po') as Catalog,
  ur: () => require('../../locale/ur/messages.po') as Catalog,
  tr: () => require('../../locale/tr/messages.po') as Catalog,
  ru: () => require('../../locale/ru/messages.po') as Catalog,
  uk: () => require('../../locale/uk/messages.po') as Catalog,
  pl: () => require('../../locale/pl/messages.po') as Catalog,
  cs: () => require('../../locale/cs/messages.po') as Catalog,
  ro: () => require('../../locale/ro/messages.po') as Catalog,
  hu: () => require('../../locale/hu/messages.po') as Catalog,
  el: () => require('../../locale/el/messages.po') as Catalog,
  bg: () => require('../../locale/bg/messages.po') as Catalog,
  sr: () => require('../../locale/sr/messages.po') as Catalog,
  de: () => require('../../locale/de/messages.po') as Catalog,
  nl: () => require('../../locale/nl/messages.po') as Catalog,
  fr: () => require('../../locale/fr/messages.po') as Catalog,
  es: () => require('../../locale/es/messages.po') as Catalog,
  'pt-BR': () => require('../../locale/pt-BR/messages.po') as Catalog,
  it: () => require('../../locale/it/messages.po') as Catalog,
  sv: () => require('../../locale/sv/messages.po') as Catalog,
  da: () => require('../../locale/da/messages.po') as Catalog,
  nb: () => require('../../locale/nb/messages.po') as Catalog,
  fi: () => require('../../locale/fi/messages.po') as Catalog,
};

export function loadMessages(locale: Locale): Messages {
  return CATALOG_LOADERS[locale]().messages;
}
