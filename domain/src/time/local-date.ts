import { z } from 'zod';

import { DAY_MS } from '../common/instants';

/** A calendar day as `YYYY-MM-DD`, in no time zone. Dates sort as strings. */
export type LocalDate = string;
/** A time of day as `HH:mm` on a 24-hour clock. Times sort as strings. */
export type LocalTime = string;

export const DAYS_PER_WEEK = 7;
export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

export const localDateInputSchema = z.iso
  .date()
  .refine((date) => date >= '1971' && date < '9000', 'year must be between 1971 and 8999');
export const localTimeInputSchema = z.iso.time({ precision: -1 });

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Returns `end` minus `start` in days. */
export function getDaysBetween(start: LocalDate, end: LocalDate): number {
  return (Date.parse(end) - Date.parse(start)) / DAY_MS;
}

export function listDates(start: LocalDate, dayCount: number): LocalDate[] {
  return Array.from({ length: dayCount }, (_, index) => addDays(start, index));
}

/** Returns 0 for Sunday through 6 for Saturday. */
export function getWeekday(date: LocalDate): number {
  return new Date(date).getUTCDay();
}

export function getDayOfMonth(date: LocalDate): number {
  return new Date(date).getUTCDate();
}

export function getWeekStart(date: LocalDate, firstWeekday: number): LocalDate {
  return addDays(date, -((getWeekday(date) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK));
}

/** Returns the first day of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date: LocalDate, monthOffset = 0): LocalDate {
  const day = new Date(date);
  const start = Date.UTC(day.getUTCFullYear(), day.getUTCMonth() + monthOffset, 1);
  return new Date(start).toISOString().slice(0, 10);
}

export function toMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3, 5));
}

export function toLocalTime(minuteOfDay: number): LocalTime {
  return [Math.floor(minuteOfDay / MINUTES_PER_HOUR), minuteOfDay % MINUTES_PER_HOUR]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}
