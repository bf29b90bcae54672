import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { findBaseline } from './baseline';
import { diffMedia } from './diff-media';
import { diffWords } from './diff-words';
import { completeMention, findMentionedUserIds, suggestMentions } from './mentions';

const joinWithout = (segments, type) =>
  segments.map((segment) => (segment.type === type ? '' : segment.text)).join('');

describe('diffWords', () => {
  it('marks whole words and counts them', () => {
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

  it('shows a rewritten phrase as one change', () => {
    const { segments } = diffWords('Open every Saturday', 'Open this Friday');
    expect(segments.map(({ text }) => text)).toEqual(['Open ', 'every Saturday', 'this Friday']);
  });

  it('leaves the space after a change unmarked', () => {
    const { segments } = diffWords('Dark cherry', 'Toffee, dark cherry');
    expect(segments.filter(({ type }) => type !== 'unchanged').map(({ text }) => text)).toEqual([
      'Dark',
      'Toffee, dark',
    ]);
  });

  it('marks single characters in Japanese', () => {
    const { segments } = diffWords('土曜日に発売', '金曜日に発売');
    expect(segments.map(({ text }) => text)).toEqual(['土', '金', '曜日に発売']);
  });

  it('treats two unrelated long texts as one replacement', () => {
    const { segments } = diffWords('a '.repeat(50_000), 'b,'.repeat(50_000));
    expect(segments.map(({ type }) => type)).toEqual(['removed', 'added']);
  });

  it('returns segments from which both texts can be rebuilt', () => {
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

  it('does not call an attachment moved because another was removed', () => {
    expect(getTypes(['a', 'b'], ['b', 'c'])).toEqual(['b unchanged', 'c added', 'a removed']);
  });

  it('reports a change of order', () => {
    expect(getTypes(['a', 'b'], ['b', 'a'])).toEqual(['b moved', 'a moved']);
  });
});

describe('findBaseline', () => {
  const snapshots = [{ revision: 5 }, { revision: null }, { revision: 3 }, { revision: 1 }];

  it('pairs the last decision with the content that it was about', () => {
    const baseline = findBaseline({ approvals: [{ revision: 3 }, { revision: 1 }], snapshots });
    expect(baseline.snapshot).toBe(snapshots[2]);
  });

  it('is null before the first decision', () => {
    expect(findBaseline({ approvals: [], snapshots })).toBeNull();
  });
});

describe('mentions', () => {
  const members = [
    { userId: 'ann', displayName: 'Ann' },
    { userId: 'ann-lee', displayName: 'Ann Lee' },
    { userId: 'mika', displayName: '美香' },
  ];

  it.each([
    ['Thanks, @Ann.', ['ann']],
    ['@Ann Lee, please check', ['ann-lee']],
    ['@美香さん、お願いします', ['mika']],
    ['@Anna and sales@Ann', []],
  ])('finds the members mentioned in %j', (body, expectedUserIds) => {
    expect(findMentionedUserIds(body, members)).toEqual(expectedUserIds);
  });

  it('suggests members by the start of any part of their name', () => {
    expect(suggestMentions('Ask @le', members)).toEqual([members[1]]);
  });

  it('completes the mention at the caret', () => {
    expect(completeMention('Ask @le today', 7, members[1])).toBe('Ask @Ann Lee today');
  });
});
