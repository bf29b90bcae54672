import fc from 'fast-check';
import { expect, test } from 'vitest';

import { parseHashtags } from './kit-text';
import { addUtmParameters, getDefaultUtmParameters } from './utm';

const PARAMETERS = { source: 'mastodon', medium: 'social', campaign: 'winter', content: '' };
const QUERY = 'utm_source=mastodon&utm_medium=social&utm_campaign=winter';

test.each([
  ['https://a.example', `https://a.example?${QUERY}`],
  ['https://a.example/?q=a%20b+c#top?x', `https://a.example/?q=a%20b+c&${QUERY}#top?x`],
  [
    'https://a.example/?utm_source=old&utm_content=kept',
    `https://a.example/?utm_content=kept&${QUERY}`,
  ],
])('addUtmParameters(%s)', (url, expected) => {
  expect(addUtmParameters(url, PARAMETERS)).toBe(expected);
});

test('any campaign value is read back unchanged from the link', () => {
  const values = fc.string({ unit: 'grapheme' }).filter((value) => value.trim() !== '');
  fc.assert(
    fc.property(
      fc.webUrl({ withQueryParameters: true, withFragments: true }),
      values,
      (url, campaign) => {
        const link = new URL(addUtmParameters(url, { ...PARAMETERS, campaign }));
        expect(link.searchParams.getAll('utm_campaign')).toEqual([campaign.trim()]);
      },
    ),
    { seed: 3 },
  );
});

test.each([
  [{ network: 'feed_a', preset: null, displayName: '@emberlark' }, 'mastodon'],
  [{ network: 'manual', preset: 'instagram', displayName: '@emberlark' }, 'instagram'],
  [{ network: 'manual', preset: 'custom', displayName: 'Shop Newsletter' }, 'shop-newsletter'],
])('the default source of %o is %s', (connection, source) => {
  expect(getDefaultUtmParameters('Launch', connection).source).toBe(source);
});

test('the default campaign keeps the letters of any script', () => {
  const connection = { network: 'line', preset: null, displayName: 'A' };
  expect(getDefaultUtmParameters('Winter Ember: 冬の新作!', connection).campaign).toBe(
    'winter-ember-冬の新作',
  );
});

test('parseHashtags splits on spaces, commas and #, and drops repeats', () => {
  expect(parseHashtags('#coffee, roast#latte\n＃コーヒー coffee')).toEqual([
    '#coffee',
    '#roast',
    '#latte',
    '#コーヒー',
  ]);
});
