import { clusterEntries } from '@yonkoma/domain/calendar/clusters';
import { getVisiblePeriod, shiftPeriod } from '@yonkoma/domain/calendar/periods';
import { expect, test } from 'vitest';

import { findDropCell, getDropWallClock } from '@/components/calendar/drop-target';
import { getAxisTicks } from '@/components/results/chart-scale';

const MONTH_GRID = { startInset: 0, endInset: 0, rowHeight: 50, weekCount: 5 };
const WEEK_GRID = { startInset: 40, endInset: 0, rowHeight: 10 };
const MONDAY = '2027-04-12';

function findDrop(grid, position) {
  const cell = findDropCell(grid, { startY: 500, width: 390, isRightToLeft: false, ...position });
  return cell && getDropWallClock(grid, MONDAY, { time: '09:40' }, cell);
}

test('a drop on a day of the month keeps the time', () => {
  expect(findDrop(MONTH_GRID, { x: 70, y: 60 })).toEqual({ date: '2027-04-20', time: '09:40' });
});

test('a drop below the month has no target', () => {
  expect(findDrop(MONTH_GRID, { x: 70, y: 260 })).toBeNull();
});

test('a sideways drag in the week keeps a time that is between steps', () => {
  expect(findDrop(WEEK_GRID, { x: 100, y: 503 })).toEqual({ date: '2027-04-13', time: '09:40' });
});

test('a vertical drag in the week moves in steps of 15 minutes', () => {
  expect(findDrop(WEEK_GRID, { x: 50, y: 520 })).toEqual({ date: MONDAY, time: '10:15' });
});

test('a drag past the end of the day stays in that day', () => {
  expect(findDrop(WEEK_GRID, { x: 50, y: 5_000 })).toEqual({ date: MONDAY, time: '23:45' });
});

test('right to left, the first day is at the right', () => {
  expect(findDrop(WEEK_GRID, { x: 340, y: 500, isRightToLeft: true }).date).toBe(MONDAY);
  expect(findDrop(WEEK_GRID, { x: 10, y: 500, isRightToLeft: true }).date).toBe('2027-04-18');
});

test('entries less than a tile apart share one tile', () => {
  const entries = ['09:00', '09:00', '09:59', '10:00'].map((time) => ({ time }));

  expect(clusterEntries(entries, 60).map((cluster) => cluster.entries.length)).toEqual([3, 1]);
});

test.each([
  ['2027-02-10', { start: '2027-02-01', dayCount: 28 }],
  ['2027-05-10', { start: '2027-04-26', dayCount: 42 }],
])('the month of %s shows only the weeks that it needs', (date, expected) => {
  expect(getVisiblePeriod('month', date, 1)).toEqual(expected);
});

test('the month after 31 January is February', () => {
  expect(shiftPeriod('month', '2027-01-31', 1, '2027-01-31')).toBe('2027-02-01');
});

test.each([
  [0, [0, 1, 2, 3]],
  [7, [0, 3, 6, 9]],
  [3_140, [0, 1_200, 2_400, 3_600]],
])("a chart's axis for a maximum of %i is %j", (maximum, expected) => {
  expect(getAxisTicks(maximum)).toEqual(expected);
});
