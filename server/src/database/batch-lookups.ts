import { setImmediate } from 'node:timers/promises';

/**
 * Serves all lookups of one event loop turn with one call of `findAll`, whose results must be in
 * the order of its keys. That call starts after each of them, so no result is stale.
 */
export function batchLookups<Key, Result>(
  findAll: (keys: Key[]) => Promise<Result[]>,
): (key: Key) => Promise<Result | undefined> {
  let openBatch: { keys: Key[]; results: Promise<Result[]> } | null = null;

  async function findAfterTurn(keys: Key[]): Promise<Result[]> {
    await setImmediate();
    openBatch = null;
    return findAll(keys);
  }

  return async (key) => {
    if (!openBatch) {
      const keys: Key[] = [];
      openBatch = { keys, results: findAfterTurn(keys) };
    }
    const index = openBatch.keys.push(key) - 1;
    return (await openBatch.results)[index];
  };
}
