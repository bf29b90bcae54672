import fc from 'fast-check';
import { expect, test } from 'vitest';

import { toLocalTime } from '../time/local-date';
import { isSchedulableTime } from '../versions/schedule';
import { findFreeSlots, getSuggestedTime } from './free-slots';

const NOW = '2027-03-26T12:00:00.000Z';

test('free slots are distinct, ascending, schedulable and unoccupied', () => {
  const slotLists = fc.array(
    fc.record({ weekday: fc.nat(6), time: fc.nat(47).map((index) => toLocalTime(index * 30)) }),
    { minLength: 1, maxLength: 20 },
  );
  fc.assert(
    fc.property(slotLists, fc.nat(5), (slots, occupiedCount) => {
      const occupiedInstants = findFreeSlots(
        { slots, occupiedInstants: [] },
        occupiedCount,
        'Europe/Berlin',
        NOW,
      );

      const instants = findFreeSlots({ slots, occupiedInstants }, 4, 'Europe/Berlin', NOW);

      expect(instants).toHaveLength(4);
      expect(instants).toEqual([...new Set(instants)].sort());
      expect(
        instants.filter(
          (instant) => occupiedInstants.includes(instant) || !isSchedulableTime(instant, NOW),
        ),
      ).toEqual([]);
    }),
    { seed: 1 },
  );
});

test('a slot that daylight saving moves onto another is offered once', () => {
  const slots = ['02:30', '03:30'].map((time) => ({ weekday: 0, time }));

  expect(findFreeSlots({ slots, occupiedInstants: [] }, 2, 'Europe/Berlin', NOW)).toEqual([
    '2027-03-28T01:30:00.000Z',
    '2027-04-04T00:30:00.000Z',
  ]);
});

test("with a past planned time and no slot, a full hour of the workspace's clock is suggested", () => {
  expect(getSuggestedTime('2027-03-01T00:00:00.000Z', [], 'Asia/Kathmandu', NOW)).toBe(
    '2027-03-26T13:15:00.000Z',
  );
});
