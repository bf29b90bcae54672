import { diffArrays } from 'diff';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

export interface DiffSegment {
  type: 'unchanged' | 'removed' | 'added';
  text: string;
}

export interface WordDiff {
  segments: DiffSegment[];
  addedWordCount: number;
  removedWordCount: number;
}

/** The search is quadratic in the edit length. Past this, the text counts as rewritten. */
const MAX_EDIT_LENGTH = 600;

const WORD_CHARACTER = /^[\p{L}\p{N}]/u;
/** Thai, Lao, Myanmar, Khmer, kana and Han, which are written without spaces. */
const UNSPACED_CHARACTER =
  /^[\u0E00-\u0EFF\u1000-\u109F\u1780-\u17FF\u3040-\u9FFF\u{20000}-\u{3FFFF}]/u;

/** Splits into words, and into single graphemes for everything else. The tokens join to `text`. */
function tokenize(text: string): string[] {
  const tokens: string[] = [];
  let word = '';
  for (const grapheme of splitGraphemes(text)) {
    if (WORD_CHARACTER.test(grapheme) && !UNSPACED_CHARACTER.test(grapheme)) {
      word += grapheme;
    } else {
      tokens.push(word, grapheme);
      word = '';
    }
  }
  return [...tokens, word].filter((token) => token !== '');
}

function diffTokens(before: string, after: string): DiffSegment[] {
  const changes = diffArrays(tokenize(before), tokenize(after), { maxEditLength: MAX_EDIT_LENGTH });
  if (!changes) {
    return [
      { type: 'removed', text: before },
      { type: 'added', text: after },
    ];
  }
  return changes.map(({ added, removed, value }) => ({
    type: added ? 'added' : removed ? 'removed' : 'unchanged',
    text: value.join(''),
  }));
}

/** A space that both sides begin or end with is not part of the change. */
function createReplacement(removed: string, added: string): DiffSegment[] {
  const prefix = removed.startsWith(' ') && added.startsWith(' ') ? ' ' : '';
  const [removedRest, addedRest] = [removed.slice(prefix.length), added.slice(prefix.length)];
  const suffix = removedRest.endsWith(' ') && addedRest.endsWith(' ') ? ' ' : '';
  return [
    { type: 'unchanged', text: prefix },
    { type: 'removed', text: removedRest.slice(0, removedRest.length - suffix.length) },
    { type: 'added', text: addedRest.slice(0, addedRest.length - suffix.length) },
    { type: 'unchanged', text: suffix },
  ];
}

/** Joins changes that only a space separates, so that a rewritten phrase reads as one change. */
function mergeAdjacentChanges(segments: DiffSegment[]): DiffSegment[] {
  const merged: DiffSegment[] = [];
  let removed = '';
  let added = '';
  for (const { type, text } of segments) {
    if (type === 'unchanged' && text !== ' ') {
      merged.push(...createReplacement(removed, added), { type, text });
      removed = '';
      added = '';
    } else {
      if (type !== 'added') removed += text;
      if (type !== 'removed') added += text;
    }
  }
  return [...merged, ...createReplacement(removed, added)].filter(({ text }) => text !== '');
}

function countWords(segments: DiffSegment[], type: DiffSegment['type']): number {
  return segments
    .flatMap((segment) => (segment.type === type ? tokenize(segment.text) : []))
    .filter((token) => WORD_CHARACTER.test(token)).length;
}

export function diffWords(before: string, after: string): WordDiff {
  const segments = mergeAdjacentChanges(diffTokens(before, after));
  return {
    segments,
    addedWordCount: countWords(segments, 'added'),
    removedWordCount: countWords(segments, 'removed'),
  };
}
