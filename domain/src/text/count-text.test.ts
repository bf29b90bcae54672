import fc from 'fast-check';
import twitterText from 'twitter-text';
import { describe, expect, test } from 'vitest';

import { MAX_TEXT_LENGTH } from '../common/limits';
import { getDestinationRules } from '../validation/destination-rules';
import { countText } from './count-text';
import lengthCases from './text-length-cases.json';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 500 };
const NETWORKS = { mastodon: 'feed_a', misskey: 'feed_b', peertube: 'video', line: 'line' };

function countFor(name, text, serverLimits = {}) {
  const network = NETWORKS[name] ?? 'manual';
  const preset = network === 'manual' ? name : null;
  const rules = getDestinationRules({ network, preset, charLimit: 500, serverLimits });
  return countText(text, rules.counting);
}

describe('countText', () => {
  test.each(lengthCases)('$network: $reason', ({ network, text, expectedLength }) => {
    expect(countFor(network, text)).toBe(expectedLength);
  });

  test.each([
    ['peertube', 'ignores a variation selector', 'I \u2764\uFE0F it', 6],
    ['threads', 'counts an emoji as its UTF-8 bytes', 'é😀', 5],
    ['youtube', 'counts UTF-8 bytes', 'é東', 5],
    ['x', 'gives an emoji newer than twitter-text weight 2', '😮‍💨', 2],
    ['x', 'gives a subdivision flag weight 2', '🏴󠁧󠁢󠁳󠁣󠁴󠁿', 2],
    ['x', 'gives a plain copyright sign weight 1', '©', 1],
    ['mastodon', 'keeps an ideographic space at the end', 'a\u3000', 2],
    ['mastodon', 'keeps the domain of an e-mail address', 'mika@example.org', 16],
    ['mastodon', 'counts Japanese text after a link', 'https://example.com/aです', 25],
    ['mastodon', 'finds a link with an international host', 'https://例え.jp/a', 23],
  ])('%s %s', (network, _rule, text, expectedLength) => {
    expect(countFor(network, text)).toBe(expectedLength);
  });

  test("uses a Mastodon server's own URL length", () => {
    expect(countFor('mastodon', 'https://t.co', { urlLength: 30 })).toBe(30);
  });

  test('counts plain code points for GoToSocial', () => {
    expect(countFor('mastodon', 'https://t.co', { urlLength: 25, countsCodePoints: true })).toBe(
      12,
    );
  });

  test('agrees with Intl.Segmenter on graphemes', () => {
    const segmenter = new Intl.Segmenter();
    fc.assert(
      fc.property(fc.string({ unit: 'grapheme' }), (text) => {
        expect(countFor('bluesky', text)).toBe([...segmenter.segment(text)].length);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('agrees with twitter-text on X', () => {
    // prettier-ignore
    const word = fc.constantFrom(
      'coffee', 'cafe\u0301', '東京', 'สวัสดี', '👍🏽', '🇯🇵', '1️⃣', '…', '—', '#tag', '@mika', '4.50', 'e.g',
      'mika@example.org', 'example.com', 'shop.example.co.jp/sale', 'notes.txt', 'EXAMPLE.ORG/A',
      'https://example.com:8443/a_(b)/c?x=1&y=2#top', 'http://example.org/é', 'https://localhost/a',
      'https://example.com/a?', '詳細はexample.comへ', 'https://example.com/aです', 'https://пример.рф/путь',
    );
    const token = fc
      .tuple(
        fc.constantFrom('', '(', '"', '「'),
        word,
        fc.constantFrom('', '.', ',', '!', ')', '。'),
      )
      .map((parts) => parts.join(''));
    fc.assert(
      fc.property(fc.array(token), (tokens) => {
        const text = tokens.join(' ');
        expect(countFor('x', text)).toBe(twitterText.parseTweet(text).weightedLength);
      }),
      PROPERTY_OPTIONS,
    );
  });

  // A quadratic step on any of these texts would exceed the test timeout.
  test.each([
    'a',
    'a.',
    'a.co/(',
    'https://',
    '@a',
    '@a.',
    ' ',
    '東',
    '\u0301\u0323',
    '👩‍',
    '🇯',
    '-.',
  ])('counts the longest text made of %j', (unit) => {
    const text = `x${unit.repeat(MAX_TEXT_LENGTH / unit.length)}x`;
    for (const network of ['mastodon', 'x', 'threads', 'bluesky', 'peertube']) {
      expect(countFor(network, text)).toBeGreaterThan(0);
    }
  });
});
