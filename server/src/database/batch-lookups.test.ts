import { expect, test, vi } from 'vitest';

import { batchLookups } from './batch-lookups';

const doubleAll = async (keys: number[]) => keys.map((key) => key * 2);

test('each lookup of a batch receives the result of its own key', async () => {
  const lookUp = batchLookups(doubleAll);

  expect(await Promise.all([lookUp(3), lookUp(1), lookUp(3)])).toEqual([6, 2, 6]);
});

test('lookups of one turn share a call', async () => {
  const findAll = vi.fn(doubleAll);
  const lookUp = batchLookups(findAll);

  await Promise.all([lookUp(1), lookUp(2)]);

  expect(findAll.mock.calls).toEqual([[[1, 2]]]);
});

test('a failed batch does not fail the next', async () => {
  const lookUp = batchLookups(vi.fn(doubleAll).mockRejectedValueOnce(new Error('query failed')));

  await expect(lookUp(1)).rejects.toThrow('query failed');
  expect(await lookUp(2)).toBe(4);
});
