import fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatUtcOffset, getStartOfDay, isTimeZone, toInstant, toWallClock } from './time-zone';

test.each([
  ['Europe/Berlin', '2027-03-28', '02:30', '03:30'],
  ['America/New_York', '2027-03-14', '02:00', '03:00'],
  ['Australia/Lord_Howe', '2027-10-03', '02:15', '02:45'],
])('a time that %s skips on %s moves forward by the gap', (timeZone, date, time, expectedTime) => {
  expect(toWallClock(toInstant({ date, time }, timeZone), timeZone)).toEqual({
    date,
    time: expectedTime,
  });
});

test.each([
  ['Europe/Berlin', '2027-10-31', '02:30', '2027-10-31T00:30:00.000Z'],
  ['America/New_York', '2027-11-07', '01:30', '2027-11-07T05:30:00.000Z'],
])('a time that %s repeats on %s means its first occurrence', (timeZone, date, time, expected) => {
  expect(toInstant({ date, time }, timeZone)).toBe(expected);
});

test('a day whose midnight is skipped starts at 01:00', () => {
  const start = getStartOfDay('2027-09-05', 'America/Santiago');

  expect(toWallClock(start, 'America/Santiago')).toEqual({ date: '2027-09-05', time: '01:00' });
});

test('the wall clock of any instant converts back to the same wall clock, never later', () => {
  const timeZones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  const dates = fc.date({
    min: new Date('2020-01-01'),
    max: new Date('2035-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(timeZones, dates, (timeZone, date) => {
      const wallClock = toWallClock(date.toISOString(), timeZone);
      const instant = toInstant(wallClock, timeZone);
      expect(toWallClock(instant, timeZone)).toEqual(wallClock);
      expect(Date.parse(instant)).toBeLessThanOrEqual(date.getTime());
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each([
  ['Asia/Tokyo', 'GMT+9'],
  ['America/St_Johns', 'GMT-3:30'],
  ['Europe/London', 'GMT'],
])('the January offset of %s is %s', (timeZone, expected) => {
  expect(formatUtcOffset('2027-01-15T00:00:00.000Z', timeZone)).toBe(expected);
});

test('every zone that the engine lists is a time zone', () => {
  expect(Intl.supportedValuesOf('timeZone').filter((name) => !isTimeZone(name))).toEqual([]);
});

test.each(['', 'Mars/Olympus', '+09:00', 'Tokyo'])('"%s" is no time zone', (name) => {
  expect(isTimeZone(name)).toBe(false);
});
