import { expect, test } from 'vitest';

import { parseDateTime } from './parse-date';

test.each([
  '2027-03-15 21:30',
  '2027-03-15T21:30:00',
  '2027/3/15 21:30:00.000',
  '2027年3月15日 21:30',
  '2027. 3. 15. 21:30',
  '15.03.2027 21.30',
  '15/3/27 9:30 PM',
  '15/03/2027, 9:30\u202fp.m.',
  '15-Mar-27 21:30',
  'Monday, March 15th, 2027 at 9:30pm',
  '46461.895833',
])('"%s" is 21:30 on 15 March 2027', (cell) => {
  expect(parseDateTime(cell, 'day_first')).toEqual({
    date: '2027-03-15',
    time: '21:30',
    offsetMinutes: null,
  });
});

test.each([
  ['12:15 AM', '00:15'],
  ['12 PM', '12:00'],
])('%s is %s', (time, expected) => {
  expect(parseDateTime(`2027-03-15 ${time}`, 'day_first').time).toBe(expected);
});

test.each([
  ['Z', 0],
  [' UTC', 0],
  ['+05:30', 330],
  [' GMT-0800', -480],
])('the suffix "%s" is an offset of %i minutes', (suffix, expected) => {
  expect(parseDateTime(`2027-03-15T09:30${suffix}`, 'day_first').offsetMinutes).toBe(expected);
});

test.each([
  '2027-02-30 09:30',
  '2027-03-15 25:00',
  '2027-03-15 13:00 PM',
  '2027-03-15 09:30 EST',
  '15/03 09:30',
  '09:30',
  'next Tuesday',
  '0001-01-01',
])('"%s" is not read as a date', (cell) => {
  expect(parseDateTime(cell, 'day_first')).toBeNull();
});
