import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { findBaseline } from './baseline';
import { diffMedia } from './diff-media';
import { diffWords } from './diff-words';
import { completeMention, findMentionedUserIds, suggestMentions } from './mentions';

const joinWithout = (segments, type) =>
  segments.map((segment) => (segment.type === type ? '' : segment.text)).join('');

describe('diffWords', () => {
  test('marks whole words and counts them', () => {
    expect(diffWords('A free gift.', 'A free cup of filter.')).toEqual({
      segments: [
        { type: 'unchanged', text: 'A free ' },
        { type: 'removed', text: 'gift' },
        { type: 'added', text: 'cup of filter' },
        { type: 'unchanged', text: '.' },
      ],
      addedWordCount: 3,
      removedWordCount: 1,
    });
  });

  test('shows a rewritten phrase as one change', () => {
    const { segments } = diffWords('Open every Saturday', 'Open this Friday');
    expect(segments.map(({ text }) => text)).toEqual(['Open ', 'every Saturday', 'this Friday']);
  });

  test('leaves the space after a change unmarked', () => {
    const { segments } = diffWords('Dark cherry', 'Toffee, dark cherry');
    expect(segments.filter(({ type }) => type !== 'unchanged').map(({ text }) => text)).toEqual([
      'Dark',
      'Toffee, dark',
    ]);
  });

  test('marks single characters in Japanese', () => {
    const { segments } = diffWords('土曜日に発売', '金曜日に発売');
    expect(segments.map(({ text }) => text)).toEqual(['土', '金', '曜日に発売']);
  });

  test('treats two unrelated long texts as one replacement', () => {
    const { segments } = diffWords('a '.repeat(50_000), 'b,'.repeat(50_000));
    expect(segments.map(({ type }) => type)).toEqual(['removed', 'added']);
  });

  test('returns segments from which both texts can be rebuilt', () => {
    const text = fc.string({ unit: fc.constantFrom('cup', 'of', ' ', '\n', '東', '👍🏽', '.') });
    fc.assert(
      fc.property(text, text, (before, after) => {
        const { segments } = diffWords(before, after);
        expect([joinWithout(segments, 'added'), joinWithout(segments, 'removed')]).toEqual([
          before,
          after,
        ]);
      }),
      { seed: 6, numRuns: 500 },
    );
  });
});

describe('diffMedia', () => {
  const getTypes = (before, after) =>
    diffMedia({ assetIds: before, altTexts: {} }, { assetIds: after, altTexts: {} }).map(
      ({ assetId, type }) => `${assetId} ${type}`,
    );

  test('does not call an attachment moved because another was removed', () => {
    expect(getTypes(['a', 'b'], ['b', 'c'])).toEqual(['b unchanged', 'c added', 'a removed']);
  });

  test('reports a change of order', () => {
    expect(getTypes(['a', 'b'], ['b', 'a'])).toEqual(['b moved', 'a moved']);
  });
});

describe('findBaseline', () => {
  const snapshots = [{ revision: 5 }, { revision: null }, { revision: 3 }, { revision: 1 }];

  test('pairs the last decision with the content that it was about', () => {
    const baseline = findBaseline({ approvals: [{ revision: 3 }, { revision: 1 }], snapshots });
    expect(baseline.snapshot).toBe(snapshots[2]);
  });

  test('is null before the first decision', () => {
    expect(findBaseline({ approvals: [], snapshots })).toBeNull();
  });
});

describe('mentions', () => {
  const members = [
    { userId: 'ann', displayName: 'Ann' },
    { userId: 'ann-lee', displayName: 'Ann Lee' },
    { userId: 'mika', displayName: '美香' },
  ];

  test.each([
    ['Thanks, @Ann.', ['ann']],
    ['@Ann Lee, please check', ['ann-lee']],
    ['@美香さん、お願いします', ['mika']],
    ['@Anna and sales@Ann', []],
  ])('finds the members mentioned in %j', (body, expectedUserIds) => {
    expect(findMentionedUserIds(body, members)).toEqual(expectedUserIds);
  });

  test('suggests members by the start of any part of their name', () => {
    expect(suggestMentions('Ask @le', members)).toEqual([members[1]]);
  });

  test('completes the mention at the caret', () => {
    expect(completeMention('Ask @le today', 7, members[1])).toBe('Ask @Ann Lee today');
  });
});
