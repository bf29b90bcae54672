import { expect, test } from 'vitest';

import { LOCALES } from './locales';
import { matchLocale } from './match-locale';

test('each supported locale matches itself', () => {
  expect(LOCALES.map((locale) => matchLocale([locale]))).toEqual(LOCALES);
});

test.each([
  ['ja-JP', 'ja'],
  ['zh', 'zh-Hans'],
  ['zh-TW', 'zh-Hant'],
  ['zh-hk', 'zh-Hant'],
  ['zh-Hans-HK', 'zh-Hans'],
  ['pt-PT', 'pt-BR'],
  ['no-NO', 'nb'],
  ['nn-NO', 'nb'],
  ['tl-PH', 'fil'],
  ['iw-IL', 'he'],
  ['in-ID', 'id'],
  ['sr-Latn-RS', 'sr'],
])('%s matches %s', (languageTag, expected) => {
  expect(matchLocale([languageTag])).toBe(expected);
});

test('an unsupported language is skipped for the next preference', () => {
  expect(matchLocale(['is-IS', 'da-DK', 'en-US'])).toBe('da');
});

test.each(['is-IS', '', '*', 'constructor'])('"%s" falls back to English', (languageTag) => {
  expect(matchLocale([languageTag])).toBe('en');
});
