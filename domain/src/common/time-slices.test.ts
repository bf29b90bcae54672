import { afterEach, expect, test, vi } from 'vitest';

import { forEachInSlices, mapInSlices } from './time-slices';

let timeMs = 0;

function setTimeStep(stepMs) {
  vi.spyOn(performance, 'now').mockImplementation(() => (timeMs += stepMs));
}

/** The first item sets a timer that is due at once. */
async function listEvents() {
  const events = [];
  await forEachInSlices(['first', 'second'], (item) => {
    if (item === 'first') setTimeout(() => events.push('timer'), 0);
    events.push(item);
  });
  return events;
}

afterEach(() => vi.restoreAllMocks());

test('a timer runs between two items once the time slice is over', async () => {
  setTimeStep(1_000);

  expect(await listEvents()).toEqual(['first', 'timer', 'second']);
});

test('items within one time slice run without a pause', async () => {
  setTimeStep(0);

  expect(await listEvents()).toEqual(['first', 'second']);
});

test('results keep their order and index across time slices', async () => {
  setTimeStep(1_000);

  expect(await mapInSlices(['a', 'b'], (item, index) => item + index)).toEqual(['a0', 'b1']);
});
