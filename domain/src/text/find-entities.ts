import { findUrls, type TextRange } from './find-urls';

export interface TextEntity extends TextRange {
  type: 'url' | 'hashtag' | 'mention';
}

export interface TextSegment {
  type: TextEntity['type'] | 'text';
  text: string;
}

const HASHTAG_OR_MENTION =
  /(^|[^\p{L}\p{M}\p{N}_&=/@#])([#＃][\p{L}\p{M}\p{N}_]+|@\w(?:[\w.-]*\w)?(?:@[\w.-]*\w)?)/gu;
const NUMBER_SIGN_AND_DIGITS = /^[#＃][\d\uFE0F\u20E3]+$/;

function findTags(text: string, { start, end }: TextRange): TextEntity[] {
  return [...text.slice(start, end).matchAll(HASHTAG_OR_MENTION)].flatMap((match): TextEntity[] => {
    const [, boundary = '', tag = ''] = match;
    if (NUMBER_SIGN_AND_DIGITS.test(tag)) return [];
    const tagStart = start + match.index + boundary.length;
    const type = tag.startsWith('@') ? 'mention' : 'hashtag';
    return [{ type, start: tagStart, end: tagStart + tag.length }];
  });
}

/** Finds links, hashtags and mentions, in order. A `#` or `@` inside a link belongs to the link. */
export function findEntities(text: string): TextEntity[] {
  const urls = findUrls(text, { includeBareDomains: true, includeUnknownDomains: true });
  const tagsAndUrls = urls.flatMap((url, index): TextEntity[] => [
    ...findTags(text, { start: urls[index - 1]?.end ?? 0, end: url.start }),
    { type: 'url', ...url },
  ]);
  return [...tagsAndUrls, ...findTags(text, { start: urls.at(-1)?.end ?? 0, end: text.length })];
}

/** Splits `text` into entities and the plain text between them; the segments join to `text`. */
export function splitByEntities(text: string): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { type, start, end } of findEntities(text)) {
    if (start > offset) segments.push({ type: 'text', text: text.slice(offset, start) });
    segments.push({ type, text: text.slice(start, end) });
    offset = end;
  }
  if (offset < text.length) segments.push({ type: 'text', text: text.slice(offset) });
  return segments;
}
