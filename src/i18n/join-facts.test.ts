import { i18n } from '@lingui/core';

import { joinFacts } from './join-facts';

test('absent facts leave no separator', () => {
  i18n.loadAndActivate({ locale: 'en', messages: {} });
  expect(joinFacts(['Kitefoot', null, '', '5 versions'])).toBe('Kitefoot · 5 versions');
});

test('in Arabic, the line is right to left and each fact is isolated', () => {
  i18n.loadAndActivate({ locale: 'ar', messages: {} });
  expect(joinFacts(['Kitefoot', '5 نسخ'])).toBe('\u200F\u2068Kitefoot\u2069 · \u20685 نسخ\u2069');
});
