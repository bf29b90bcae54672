import { existsSync, readFileSync } from 'node:fs';

import { type I18n, type Messages, setupI18n } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';
import type { Locale } from '@yonkoma/domain/common/locales';
import PO from 'pofile';

import { CATALOG_DIRECTORY } from '../catalog-directory';

const translators = new Map<Locale, I18n>();

function readMessages(catalogUrl: URL): Messages {
  const items = existsSync(catalogUrl) ? PO.parse(readFileSync(catalogUrl, 'utf8')).items : [];
  return Object.fromEntries(items.map(({ msgid, msgstr }) => [msgid, msgstr[0] ?? '']));
}

/** A message's id is its English text, which is used where the catalog has no translation. */
export function createTranslator(locale: Locale, catalogDirectory: URL): I18n {
  const messages = readMessages(new URL(`${locale}/server.po`, catalogDirectory));
  return setupI18n({ locale, messages: { [locale]: messages } }).setMessagesCompiler(
    compileMessage,
  );
}

/**
 * Name the result `i18n` and pass it literals, as in `i18n._('Hello, {name}', { name })`:
 * `lingui extract` finds only calls of that form.
 */
export function getTranslator(locale: Locale): I18n {
  const translator = translators.get(locale) ?? createTranslator(locale, CATALOG_DIRECTORY);
  translators.set(locale, translator);
  return translator;
}
