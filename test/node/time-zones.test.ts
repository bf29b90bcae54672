import { groupEntriesByDate } from '@yonkoma/domain/calendar/entries';
import { getVisiblePeriod, toInstantRange } from '@yonkoma/domain/calendar/periods';
import { readPosts } from '@yonkoma/domain/csv/read-posts';
import { findFreeSlots } from '@yonkoma/domain/slots/free-slots';
import { listDates } from '@yonkoma/domain/time/local-date';
import { toInstant, toWallClock } from '@yonkoma/domain/time/time-zone';
import { isSchedulableTime } from '@yonkoma/domain/versions/schedule';
import { expect, test } from 'vitest';

import { describeInTimeZones } from '../support/process-time-zones';

describeInTimeZones('workspace time', () => {
  test('11:10 in Asia/Kolkata is stored as 05:40Z and shown as 11:10', () => {
    const instant = toInstant({ date: '2027-03-15', time: '11:10' }, 'Asia/Kolkata');

    expect(instant).toBe('2027-03-15T05:40:00.000Z');
    expect(toWallClock(instant, 'Asia/Kolkata')).toEqual({ date: '2027-03-15', time: '11:10' });
  });

  test('at 21:00 in New York, 23:00 today can be scheduled although the UTC date is tomorrow', () => {
    const now = '2027-01-22T02:00:00.000Z';
    const today = toWallClock(now, 'America/New_York').date;

    const scheduledAt = toInstant({ date: today, time: '23:00' }, 'America/New_York');

    expect(scheduledAt).toBe('2027-01-22T04:00:00.000Z');
    expect(isSchedulableTime(scheduledAt, now)).toBe(true);
  });

  test('a daily 09:00 slot in Europe/Berlin follows daylight saving', () => {
    const slots = [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, time: '09:00' }));

    const instants = findFreeSlots(
      { slots, occupiedInstants: [] },
      2,
      'Europe/Berlin',
      '2027-03-26T12:00:00.000Z',
    );

    expect(instants).toEqual(['2027-03-27T08:00:00.000Z', '2027-03-28T07:00:00.000Z']);
  });

  test.each([
    ['month', 0],
    ['month', 1],
    ['week', 0],
    ['week', 1],
  ])(
    'a post late on Sunday 18 April 2027 is in the %s that starts on weekday %i',
    (view, firstWeekday) => {
      const timeZone = 'America/New_York';
      const startsAt = '2027-04-19T03:30:00.000Z';

      const period = getVisiblePeriod(view, '2027-04-18', firstWeekday);
      const { from, to } = toInstantRange(period, timeZone);

      expect(from <= startsAt && startsAt < to).toBe(true);
      expect(listDates(period.start, period.dayCount)).toContain('2027-04-18');
      expect([...groupEntriesByDate([{ startsAt }], timeZone).keys()]).toEqual(['2027-04-18']);
    },
  );

  test("an imported cell with quotes and a comma is one text, at the workspace's time", async () => {
    const csv = 'Text,Posting Time\n"Try ""Nova"", today",2027-03-15 09:30';

    expect((await readPosts(csv, { timeZone: 'Asia/Tokyo' })).posts).toMatchObject([
      { text: 'Try "Nova", today', scheduledAt: '2027-03-15T00:30:00.000Z' },
    ]);
  });
});
