import { countGraphemes } from 'unicode-segmenter/grapheme';

import { findUrls, type TextRange } from './find-urls';

export type CountingRule =
  | { unit: 'graphemes' | 'code_points' | 'utf16' | 'utf8' | 'peertube' | 'threads' | 'x' }
  | { unit: 'mastodon'; urlLength: number };

const X_URL_LENGTH = 23;
const X_SINGLE_WEIGHT_CHARACTERS = /[\0-\u10FF\u2000-\u200D\u2010-\u201F\u2032-\u2037]+/g;

const PICTOGRAPH = String.raw`\p{Extended_Pictographic}[\p{Emoji_Modifier}\uFE0F]?`;
/** A flag, a keycap, or up to four joined pictographs with the tags of a subdivision flag. */
const EMOJI = new RegExp(
  String.raw`\p{Regional_Indicator}{2}|[#*0-9]\uFE0F?\u20E3|${PICTOGRAPH}(?:\u200D${PICTOGRAPH}){0,3}[\u{E0020}-\u{E007F}]{0,7}`,
  'gu',
);
const REMOTE_MENTION = /(^|[^=/\w])(@\w(?:[\w.-]*\w)?)@\w(?:[\w.-]*\w)?/g;
const ASCII_WHITESPACE = ' \t\n\v\f\r';

function countCodePoints(text: string): number {
  let count = 0;
  for (let index = 0; index < text.length; count += 1) {
    index += text.codePointAt(index)! > 0xffff ? 2 : 1;
  }
  return count;
}

/** Threads calls this for each emoji, where the allocation of `TextEncoder` would dominate. */
function countUtf8Bytes(text: string): number {
  let count = 0;
  for (const character of text) {
    const codePoint = character.codePointAt(0)!;
    if (codePoint < 0x80) count += 1;
    else if (codePoint < 0x800) count += 2;
    else count += codePoint < 0x10000 ? 3 : 4;
  }
  return count;
}

function replaceRanges(text: string, ranges: TextRange[], replacement: string): string {
  const starts = [0, ...ranges.map((range) => range.end)];
  return starts.map((start, index) => text.slice(start, ranges[index]?.start)).join(replacement);
}

/** Unlike `trim`, keeps U+00A0 and U+3000, as Ruby's `strip` does. */
function stripAsciiWhitespace(text: string): string {
  let start = 0;
  let end = text.length;
  while (start < end && ASCII_WHITESPACE.includes(text.charAt(start))) start += 1;
  while (end > start && ASCII_WHITESPACE.includes(text.charAt(end - 1))) end -= 1;
  return text.slice(start, end);
}

/** Normalization is quadratic in a run of combining marks, so runs are cut at 30 (UAX #15, section 13). */
function normalizeToNfc(text: string): string {
  return text
    .split(/(\p{M}{30})/u)
    .map((part) => part.normalize('NFC'))
    .join('');
}

function countForMastodon(text: string, urlLength: number): number {
  const stripped = stripAsciiWhitespace(text);
  const urls = findUrls(stripped);
  const countable = replaceRanges(stripped, urls, 'x').replace(REMOTE_MENTION, '$1$2');
  return countGraphemes(countable) + urls.length * (urlLength - 1);
}

function countForX(text: string): number {
  const normalized = normalizeToNfc(text);
  const urls = findUrls(normalized, { includeBareDomains: true });
  const countable = replaceRanges(normalized, urls, 'x'.repeat(X_URL_LENGTH))
    // © and ® without a variation selector are text, with weight 1.
    .replace(EMOJI, (emoji) => (emoji.length === 1 ? emoji : 'xx'));
  const doubleWeightCount = countCodePoints(countable.replace(X_SINGLE_WEIGHT_CHARACTERS, ''));
  return countCodePoints(countable) + doubleWeightCount;
}

/** Returns the length that a destination compares with its limit. Linear in the text's length. */
export function countText(text: string, rule: CountingRule): number {
  switch (rule.unit) {
    case 'graphemes':
      return countGraphemes(text);
    case 'code_points':
      return countCodePoints(text);
    case 'utf16':
      return text.length;
    case 'utf8':
      return countUtf8Bytes(text);
    case 'peertube':
      return countCodePoints(text) - (text.match(/[^\uFE0E\uFE0F][\uFE0E\uFE0F]/g)?.length ?? 0);
    case 'threads':
      return countCodePoints(text.replace(EMOJI, (emoji) => 'x'.repeat(countUtf8Bytes(emoji))));
    case 'mastodon':
      return countForMastodon(text, rule.urlLength);
    case 'x':
      return countForX(text);
  }
}
