import { readdirSync } from 'node:fs';

import { getCatalogs } from '@lingui/cli/api';
import { getConfig } from '@lingui/conf';
import { LOCALES } from '@yonkoma/domain/common/locales';
import { beforeAll, describe, expect, test } from 'vitest';

import { findTranslationProblems } from '../support/translation-problems';

/** Shorter messages, such as "Logo" and "Hashtags", are often the same in another language. */
const MIN_PHRASE_WORD_COUNT = 3;
const MAX_ENGLISH_PHRASE_RATIO = 0.05;

const catalogs = await getCatalogs(getConfig());

function isPhrase(text) {
  const words = text.replaceAll(/\{\w+\}/g, '').match(/[a-z’]+/gi) ?? [];
  return words.length >= MIN_PHRASE_WORD_COUNT;
}

test('locale/ has one directory for each language', () => {
  expect(readdirSync('locale').sort()).toEqual([...LOCALES].sort());
});

describe.each(catalogs.map((catalog) => [catalog.name, catalog]))('%s.po', (_, catalog) => {
  /** The English text of each message in the source code, by message id. */
  let sources;

  beforeAll(async () => {
    const messages = Object.entries(await catalog.collect());
    sources = new Map(messages.map(([id, { message }]) => [id, message ?? id]));
  }, 300_000);

  async function listTranslations(locale) {
    const entries = await catalog.read(locale);
    return [...sources].map(([id, source]) => ({
      source,
      translation: entries[id]?.translation ?? '',
    }));
  }

  test.each(LOCALES)('%s has a valid translation of every message', async (locale) => {
    const problems = (await listTranslations(locale)).flatMap(({ source, translation }) =>
      findTranslationProblems(source, translation, locale).map((text) => `${source}: ${text}`),
    );
    expect(problems).toEqual([]);
  });

  test.each(LOCALES)('%s has no message that the source code lacks', async (locale) => {
    const staleMessages = Object.entries(await catalog.read(locale))
      .filter(([id]) => !sources.has(id))
      .map(([id, { message }]) => message ?? id);
    expect(staleMessages).toEqual([]);
  });

  test.each(LOCALES.filter((locale) => locale !== 'en'))(
    '%s is not largely English',
    async (locale) => {
      const phrases = (await listTranslations(locale)).filter(({ source }) => isPhrase(source));
      const englishPhrases = phrases.filter(({ source, translation }) => translation === source);
      expect(englishPhrases.length / phrases.length).toBeLessThan(MAX_ENGLISH_PHRASE_RATIO);
    },
  );
});

describe('findTranslationProblems', () => {
  const plural = '{count, plural, one {# day} other {# days}}';

  test.each([
    ['translation is missing', 'Hello', '', 'de'],
    ['not valid ICU', 'Hello, {name}', 'Hallo, {name', 'de'],
    ['placeholders differ', 'Hello, {name}', 'Hallo, {Name}', 'de'],
    ['placeholders differ', 'The link of {name}', "Le lien d'{name}'", 'fr'],
    ['must be a plural', plural, '{count} Tage', 'de'],
    ['category=many', plural, '{count, plural, one {# dzień} few {# dni} other {# dnia}}', 'pl'],
    ['lacks #', plural, '{count, plural, one {isang araw} other {# na araw}}', 'fil'],
  ])('reports "%s" for "%s" as "%s"', (expected, source, translation, locale) => {
    expect(findTranslationProblems(source, translation, locale)).toEqual([
      expect.stringContaining(expected),
    ]);
  });

  test('accepts a word for a form that covers one number', () => {
    const translation = '{count, plural, one {ein Tag} other {# Tage}}';
    expect(findTranslationProblems(plural, translation, 'de')).toEqual([]);
  });
});
