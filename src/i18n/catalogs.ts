import type { Messages } from '@lingui/core';
import type { Locale } from '@yonkoma/domain/common/locales';

interface Catalog {
  messages: Messages;
}

// `require` inside a function defers the evaluation of each catalog until its language is chosen.
const loadEnglishCatalog = () => require('../../locale/en/messages.po') as Catalog;

const CATALOG_LOADERS: Partial<Record<Locale, () => Catalog>> = {
  en: loadEnglishCatalog,
};

export function loadMessages(locale: Locale): Messages {
  return (CATALOG_LOADERS[locale] ?? loadEnglishCatalog)().messages;
}
