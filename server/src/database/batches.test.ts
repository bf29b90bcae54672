import { expect, test } from 'vitest';

import { splitIntoBatches } from './batches';

const rows = Array.from({ length: 601 }, (_, index) => index);

test('batches hold every row once, in order', () => {
  expect([...splitIntoBatches(rows)].flat()).toEqual(rows);
});

test('no rows give no batch', () => {
  expect([...splitIntoBatches([])]).toEqual([]);
});

test('long texts end a batch early', () => {
  const batches = [...splitIntoBatches(rows.slice(0, 12), () => 100_000)];

  expect(batches.map((batch) => batch.length)).toEqual([5, 5, 2]);
});
