import {
  addDays,
  DAYS_PER_WEEK,
  getDaysBetween,
  getMonthStart,
  getWeekStart,
  type LocalDate,
} from '../time/local-date';
import { getStartOfDay } from '../time/time-zone';
import type { CalendarQuery } from './schemas';

export type CalendarView = 'month' | 'week';

export interface Period {
  start: LocalDate;
  dayCount: number;
}

/** The whole weeks that `view` shows for `date`. `firstWeekday` is 0 for Sunday. */
export function getVisiblePeriod(
  view: CalendarView,
  date: LocalDate,
  firstWeekday: number,
): Period {
  if (view === 'week') return { start: getWeekStart(date, firstWeekday), dayCount: DAYS_PER_WEEK };
  const start = getWeekStart(getMonthStart(date), firstWeekday);
  const weekCount = Math.ceil(getDaysBetween(start, getMonthStart(date, 1)) / DAYS_PER_WEEK);
  return { start, dayCount: weekCount * DAYS_PER_WEEK };
}

/** The date to select `offset` periods after `date`: today where that period holds it. */
export function shiftPeriod(
  view: CalendarView,
  date: LocalDate,
  offset: number,
  today: LocalDate,
): LocalDate {
  if (view === 'week') return addDays(date, offset * DAYS_PER_WEEK);
  const monthStart = getMonthStart(date, offset);
  return monthStart === getMonthStart(today) ? today : monthStart;
}

export function toInstantRange(
  { start, dayCount }: Period,
  timeZone: string,
): Pick<CalendarQuery, 'from' | 'to'> {
  return {
    from: getStartOfDay(start, timeZone),
    to: getStartOfDay(addDays(start, dayCount), timeZone),
  };
}
