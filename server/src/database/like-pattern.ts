/** A LIKE pattern that matches text containing `search`, whose wildcards are taken literally. */
export function createContainsPattern(search: string): string {
  return `%${search.replace(/[\\%_]/g, '\\$&')}%`;
}
