import { decodeHTML } from 'entities';

/** Rendering rewrites line breaks and drops the server from a mention, so neither is compared. */
function normalizeText(text: string): string {
  return text
    .replace(/(@[\w.-]+)@[\p{L}\p{N}.-]*[\p{L}\p{N}]/gu, '$1')
    .replace(/\s/g, '')
    .toLowerCase();
}

/** Whether `html`, a status's `content`, is how Mastodon renders `text`. */
export function isRenderingOf(html: string, text: string): boolean {
  const renderedText = decodeHTML(html.replace(/<\/p>|<br\s*\/?>/g, '\n').replace(/<[^<>]*>/g, ''));
  return normalizeText(renderedText) === normalizeText(text);
}
