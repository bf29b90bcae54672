import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { getRequestLocale } from './request-locale';
import { createTranslator } from './translator';

const POLISH_CATALOG = `
msgid "{count, plural, one {# day} other {# days}}"
msgstr "{count, plural, one {# dzień} few {# dni} many {# dni} other {# dnia}}"

msgid "Hello, {name}"
msgstr ""
`;

let catalogDirectory;
beforeAll(async () => {
  catalogDirectory = pathToFileURL(`${await mkdtemp(join(tmpdir(), 'yonkoma-locale-'))}/`);
  await mkdir(new URL('pl', catalogDirectory));
  await writeFile(new URL('pl/server.po', catalogDirectory), POLISH_CATALOG);
});
afterAll(() => rm(catalogDirectory, { recursive: true }));

describe('createTranslator', () => {
  test("uses the catalog with the language's plural rules", () => {
    const translator = createTranslator('pl', catalogDirectory);
    expect(translator._('{count, plural, one {# day} other {# days}}', { count: 3 })).toBe('3 dni');
  });

  test.each(['pl', 'fi'])('falls back to English where %s has no translation', (locale) => {
    const translator = createTranslator(locale, catalogDirectory);
    expect(translator._('Hello, {name}', { name: '{Mika}' })).toBe('Hello, {Mika}');
  });
});

describe('getRequestLocale', () => {
  test.each([
    ['de-AT,de;q=0.9,en;q=0.8', 'de'],
    ['zh-TW', 'zh-Hant'],
    ['sw, fr;q=0.5', 'fr'],
    ['*, <b>', 'en'],
    [undefined, 'en'],
  ])('maps %s to %s', (header, expectedLocale) => {
    expect(getRequestLocale({ headers: { 'accept-language': header } })).toBe(expectedLocale);
  });
});
