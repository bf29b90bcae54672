import type { Messages } from '@lingui/core';
import type { Locale } from '@yonkoma/domain/common/locales';

interface Catalog {
  messages: Messages;
}

// `require` inside a function defers the evaluation of each catalog until its language is chosen.
const CATALOG_LOADERS: Record<Locale, () => unknown> = {
  en: () => require('../../locale/en/messages.po'),
  ja: () => require('../../locale/ja/messages.po'),
  ko: () => require('../../locale/ko/messages.po'),
  'zh-Hans': () => require('../../locale/zh-Hans/messages.po'),
  'zh-Hant': () => require('../../locale/zh-Hant/messages.po'),
  th: () => require('../../locale/th/messages.po'),
  vi: () => require('../../locale/vi/messages.po'),
  id: () => require('../../locale/id/messages.po'),
  ms: () => require('../../locale/ms/messages.po'),
  fil: () => require('../../locale/fil/messages.po'),
  hi: () => require('../../locale/hi/messages.po'),
  bn: () => require('../../locale/bn/messages.po'),
  ar: () => require('../../locale/ar/messages.po'),
  he: () => require('../../locale/he/messages.po'),
  fa: () => require('../../locale/fa/messages.po'),
  ur: () => require('../../locale/ur/messages.po'),
  tr: () => require('../../locale/tr/messages.po'),
  ru: () => require('../../locale/ru/messages.po'),
  uk: () => require('../../locale/uk/messages.po'),
  pl: () => require('../../locale/pl/messages.po'),
  cs: () => require('../../locale/cs/messages.po'),
  ro: () => require('../../locale/ro/messages.po'),
  hu: () => require('../../locale/hu/messages.po'),
  el: () => require('../../locale/el/messages.po'),
  bg: () => require('../../locale/bg/messages.po'),
  sr: () => require('../../locale/sr/messages.po'),
  de: () => require('../../locale/de/messages.po'),
  nl: () => require('../../locale/nl/messages.po'),
  fr: () => require('../../locale/fr/messages.po'),
  es: () => require('../../locale/es/messages.po'),
  'pt-BR': () => require('../../locale/pt-BR/messages.po'),
  it: () => require('../../locale/it/messages.po'),
  sv: () => require('../../locale/sv/messages.po'),
  da: () => require('../../locale/da/messages.po'),
  nb: () => require('../../locale/nb/messages.po'),
  fi: () => require('../../locale/fi/messages.po'),
};

export function loadMessages(locale: Locale): Messages {
  return (CATALOG_LOADERS[locale]() as Catalog).messages;
}
