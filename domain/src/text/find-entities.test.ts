import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { splitByEntities } from './find-entities';

describe('splitByEntities', () => {
  test('separates hashtags, mentions and links from plain text', () => {
    const segments = splitByEntities(
      '#珈琲 by @mika@example.org, mika@example.org, example.com/#a.',
    );
    expect(segments.filter(({ type }) => type !== 'text')).toEqual([
      { type: 'hashtag', text: '#珈琲' },
      { type: 'mention', text: '@mika@example.org' },
      { type: 'url', text: 'example.com/#a' },
    ]);
  });

  test('takes any host for a link when it has a scheme', () => {
    expect(splitByEntities('notes.txt https://shop.example/a').map(({ type }) => type)).toEqual([
      'text',
      'url',
    ]);
  });

  test('returns segments that join to the text', () => {
    const unit = fc.constantFrom('a', '.com', '#', '@', ' ', 'https://', '/', '(', ')', '😀', '.');
    fc.assert(
      fc.property(fc.string({ unit, maxLength: 40, size: 'max' }), (text) => {
        const parts = splitByEntities(text).map((segment) => segment.text);
        expect(parts.join('')).toBe(text);
      }),
      { seed: 4, numRuns: 1_000 },
    );
  });
});
