import { EXCERPT_LENGTH } from '../versions/schemas';

export function getExcerpt(text: string): string {
  return [...text.slice(0, 2 * EXCERPT_LENGTH)].slice(0, EXCERPT_LENGTH).join('');
}
