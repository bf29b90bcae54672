import './polyfills';

import { setupI18n } from '@lingui/core';
import { LOCALES } from '@yonkoma/domain/common/locales';

import { createDateFormat } from './date-format';
import { createNumberFormat } from './use-number-format';

// 09:41 on Thursday 21 January in Tokyo.
const NOW = '2027-01-21T00:41:00.000Z';

const createI18n = (locale) => setupI18n({ locale, messages: { [locale]: {} } });
const createTokyoFormat = (locale = 'en') =>
  createDateFormat(createI18n(locale), 'Asia/Tokyo', () => NOW);

describe('dates', () => {
  test.each([
    ['2027-01-20T14:59:00.000Z', 'Yesterday, 23:59'],
    ['2027-01-20T15:00:00.000Z', 'Today, 00:00'],
    ['2027-01-21T15:00:00.000Z', 'Tomorrow, 00:00'],
    ['2027-01-23T00:30:00.000Z', 'Sat 23 Jan, 09:30'],
  ])('%s is "%s" in the workspace time zone', (instant, expected) => {
    expect(createTokyoFormat().formatDayTime(instant)).toBe(expected);
  });

  test('a date in another year names the year', () => {
    expect(createTokyoFormat().formatLocalDate('2026-12-31', 'dayMonth')).toBe('31 Dec 2026');
  });

  test.each([
    ['th', '2027'],
    ['fa', '۲۰۲۷'],
  ])('%s uses the Gregorian year, as the month grid does', (locale, year) => {
    expect(createTokyoFormat(locale).formatLocalDate('2027-01-21', 'monthYear')).toContain(year);
  });

  test('every language has its own relative times', () => {
    const formatIn = (locale) =>
      createTokyoFormat(locale).formatRelative('2027-01-20T22:41:00.000Z');
    expect(LOCALES.filter((locale) => formatIn(locale) === '2 hours ago')).toEqual(['en']);
  });

  test.each([
    ['2027-01-21T00:40:50.000Z', '1 min'],
    ['2027-01-20T22:00:00.000Z', '2 h'],
    ['2027-01-18T00:41:00.000Z', '3 d'],
  ])('the age of %s is "%s"', (instant, expected) => {
    expect(createTokyoFormat().formatAge(instant)).toBe(expected);
  });
});

test.each([
  [null, '–'],
  [0, '0'],
  [9_999, '9,999'],
  [18_400, '18.4k'],
  [999_960, '1M'],
])('the compact form of %p is "%s"', (value, expected) => {
  expect(createNumberFormat(createI18n('en')).formatCompact(value)).toBe(expected);
});

test('the plural polyfill has rules for every language', () => {
  expect(Intl.PluralRules.supportedLocalesOf([...LOCALES])).toHaveLength(LOCALES.length);
});
