import topLevelDomains from 'tlds';

// The grammar is that of twitter-text, which X and Mastodon 4 use. That library backtracks for
// seconds on long texts, so here each pattern consumes greedily and the checks are made in code.

export interface TextRange {
  start: number;
  end: number;
}

interface UrlOptions {
  /** Also finds `example.com`, without a scheme. */
  includeBareDomains?: boolean;
  /** After a scheme, also accepts a top-level domain that is not registered. */
  includeUnknownDomains?: boolean;
}

const MAX_URL_LENGTH = 4_096;
const TOP_LEVEL_DOMAINS = new Set(topLevelDomains);

const ALPHANUMERIC = String.raw`a-z0-9\xC0-\xD6\xD8-\xF6\xF8-\u024F\u0300-\u036F\u1E00-\u1EFF`;
const PATH_ENDING = String.raw`${ALPHANUMERIC}\u0400-\u04FF+=_#/\-`;
const PATH_RUN = String.raw`[${PATH_ENDING}!*';:,.$%\[\]\u2013~@|&]*`;
const PARENTHESIZED = String.raw`\(${PATH_RUN}(?:\(${PATH_RUN}\)${PATH_RUN})?\)`;

const HOST_CANDIDATE = new RegExp(
  String.raw`(https?://)((?:[\w.-]|[^\x00-\x7F\s])+)|[${ALPHANUMERIC}][${ALPHANUMERIC}.-]*`,
  'gi',
);
const PORT = /:\d+/y;
const PATH = new RegExp(`/${PATH_RUN}(?:${PARENTHESIZED}${PATH_RUN})*`, 'iy');
const PATH_LAST_CHARACTER = new RegExp(`[${PATH_ENDING})]`, 'i');
const QUERY = /\?[\w!?*'@();:&=+$/%#[\].,~|-]*/y;
const QUERY_LAST_CHARACTER = /[\w&=#/-]/;

const INVALID_BEFORE_SCHEME = /[@＠$#＃]/;
const INVALID_BEFORE_BARE_DOMAIN = /[@＠$#＃_./-]/;
const INVALID_AFTER_HOST = /[@+]/;

/** Returns the top-level domain that `label` begins with, as `com` in `comです`. */
function findTopLevelDomain(label: string, acceptsUnknown: boolean): string | undefined {
  const asciiPrefix = /^[a-z0-9-]*/i.exec(label)?.[0] ?? '';
  const candidate = asciiPrefix || label;
  const isKnown = TOP_LEVEL_DOMAINS.has(candidate.toLowerCase()) || /^xn--\w/i.test(candidate);
  return isKnown || acceptsUnknown ? candidate : undefined;
}

/** Returns the length of the longest prefix of `candidate` that is a host name, or 0. */
function getHostLength(candidate: string, acceptsUnknownDomain: boolean): number {
  let hostLength = 0;
  let offset = 0;
  for (const label of candidate.split('.')) {
    const topLevelDomain = offset > 0 ? findTopLevelDomain(label, acceptsUnknownDomain) : undefined;
    if (topLevelDomain) hostLength = offset + topLevelDomain.length;
    if (label === '' || label.startsWith('-') || label.endsWith('-')) break;
    offset += label.length + 1;
  }
  return hostLength;
}

/** Returns the end of the sticky `pattern` at `start`, less any trailing punctuation. */
function findPartEnd(text: string, start: number, pattern: RegExp, lastCharacter: RegExp): number {
  pattern.lastIndex = start;
  let end = pattern.test(text) ? pattern.lastIndex : start;
  while (end > start && !lastCharacter.test(text.charAt(end - 1))) end -= 1;
  return end;
}

function findUrlEnd(text: string, hostEnd: number): number {
  const portEnd = findPartEnd(text, hostEnd, PORT, /\d/);
  const pathEnd = findPartEnd(text, portEnd, PATH, PATH_LAST_CHARACTER);
  return findPartEnd(text, pathEnd, QUERY, QUERY_LAST_CHARACTER);
}

/** Finds the addresses that a network turns into links, in time linear in the text's length. */
export function findUrls(
  text: string,
  { includeBareDomains = false, includeUnknownDomains = false }: UrlOptions = {},
): TextRange[] {
  const ranges: TextRange[] = [];
  const candidates = new RegExp(HOST_CANDIDATE);
  for (let match = candidates.exec(text); match; match = candidates.exec(text)) {
    const [candidate, scheme = '', host = candidate] = match;
    if ((!scheme && !includeBareDomains) || !host.includes('.')) continue;

    const start = match.index;
    const invalidBefore = scheme ? INVALID_BEFORE_SCHEME : INVALID_BEFORE_BARE_DOMAIN;
    if (invalidBefore.test(text.charAt(start - 1))) continue;

    const hostLength = getHostLength(host, includeUnknownDomains && scheme !== '');
    const hostEnd = start + scheme.length + hostLength;
    if (hostLength === 0 || INVALID_AFTER_HOST.test(text.charAt(hostEnd))) continue;

    const end = findUrlEnd(text, hostEnd);
    if (end - start <= MAX_URL_LENGTH) ranges.push({ start, end });
    candidates.lastIndex = end;
  }
  return ranges;
}
