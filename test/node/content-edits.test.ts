import { describe, expect, test } from 'vitest';

import { insertText, replaceAssets } from '@/lib/editor/content-edits';

describe('insertText', () => {
  test.each([
    ['', 0, '#tag'],
    ['New blend', Infinity, 'New blend #tag'],
    ['New blend', 4, 'New #tag blend'],
    ['New\n', 4, 'New\n#tag'],
  ])('separates an insertion into %j at %d from its neighbors', (text, index, expectedText) => {
    expect(insertText(text, index, '#tag')).toBe(expectedText);
  });
});

describe('replaceAssets', () => {
  const media = { assetIds: ['a', 'b'], altTexts: { a: 'Edited A', b: 'Edited B' } };

  test('puts a replacement at the index of the removed asset, with its default alt text', () => {
    expect(replaceAssets(media, ['a'], [{ id: 'c', altText: 'Default C' }])).toEqual({
      assetIds: ['c', 'b'],
      altTexts: { c: 'Default C', b: 'Edited B' },
    });
  });

  test('does not attach an asset twice', () => {
    expect(replaceAssets(media, [], [{ id: 'a', altText: 'Default A' }])).toEqual(media);
  });
});
