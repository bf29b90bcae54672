/** Maps `id` to one of `options`, the same one on every phone. */
export function selectById<Option>(options: readonly [Option, ...Option[]], id: string): Option {
  const hash = [...id].reduce((sum, character) => (sum * 31 + character.charCodeAt(0)) % 65_521, 0);
  return options[hash % options.length] ?? options[0];
}
