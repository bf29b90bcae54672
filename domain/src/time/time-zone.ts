import { z } from 'zod';

import { DAY_MS, type Instant, MINUTE_MS } from '../common/instants';
import type { LocalDate, LocalTime } from './local-date';

/** What a calendar and a clock show in some time zone. */
export interface WallClock {
  date: LocalDate;
  time: LocalTime;
}

// Hermes on iOS reports the digits of a zone name such as "GMT+9" as a `year` part, so the format
// has numeric fields only and no `timeZoneName`.
function createFormatter(timeZone: string): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', {
    timeZone,
    hour12: false,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });
}

/** Constructing a formatter costs far more than using one. */
const formatterByTimeZone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  // Zone names ignore case, so this key bounds the cache by the number of zones.
  const key = timeZone.toLowerCase();
  const formatter = formatterByTimeZone.get(key) ?? createFormatter(timeZone);
  formatterByTimeZone.set(key, formatter);
  return formatter;
}

function getOffsetMs(epochMs: number, timeZone: string): number {
  const parts = getFormatter(timeZone).formatToParts(epochMs);
  const getPart = (type: Intl.DateTimeFormatPartTypes) =>
    Number(parts.find((part) => part.type === type)?.value);
  // With `hour12: false`, some engines write midnight as hour 24 of the day that it starts.
  const wallClockMs = Date.UTC(
    getPart('year'),
    getPart('month') - 1,
    getPart('day'),
    getPart('hour') % 24,
    getPart('minute'),
  );
  return wallClockMs - Math.floor(epochMs / MINUTE_MS) * MINUTE_MS;
}

/** Returns how far `timeZone` is ahead of UTC at `instant`: 540 in Asia/Tokyo. */
export function getUtcOffsetMinutes(instant: Instant, timeZone: string): number {
  return getOffsetMs(Date.parse(instant), timeZone) / MINUTE_MS;
}

export function toWallClock(instant: Instant, timeZone: string): WallClock {
  const epochMs = Date.parse(instant);
  const shifted = new Date(epochMs + getOffsetMs(epochMs, timeZone)).toISOString();
  return { date: shifted.slice(0, 10), time: shifted.slice(11, 16) };
}

/**
 * A time that daylight saving repeats means its first occurrence, and a time that it skips moves
 * forward by the gap. Both follow from preferring the offset that held before the transition.
 */
export function toInstant({ date, time }: WallClock, timeZone: string): Instant {
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const earlierOffset = getOffsetMs(wallClockMs - DAY_MS, timeZone);
  const laterOffset = getOffsetMs(wallClockMs + DAY_MS, timeZone);
  const isInEffect = (offset: number) => getOffsetMs(wallClockMs - offset, timeZone) === offset;
  const offset =
    earlierOffset === laterOffset
      ? earlierOffset
      : ([earlierOffset, laterOffset].find(isInEffect) ?? earlierOffset);
  return new Date(wallClockMs - offset).toISOString();
}

const MAX_CACHED_DAY_COUNT = 10_000;
/** Every read of results converts the same days, and `formatToParts` is slow. */
const dayStartByKey = new Map<string, Instant>();

export function getStartOfDay(date: LocalDate, timeZone: string): Instant {
  if (dayStartByKey.size >= MAX_CACHED_DAY_COUNT) dayStartByKey.clear();
  const key = `${timeZone} ${date}`;
  const dayStart = dayStartByKey.get(key) ?? toInstant({ date, time: '00:00' }, timeZone);
  dayStartByKey.set(key, dayStart);
  return dayStart;
}

/** Returns the offset at `instant` as "GMT+9", "GMT-3:30" or "GMT". */
export function formatUtcOffset(instant: Instant, timeZone: string): string {
  const offset = getUtcOffsetMinutes(instant, timeZone);
  if (offset === 0) return 'GMT';
  const minutes = Math.abs(offset) % 60;
  const hours = (Math.abs(offset) - minutes) / 60;
  return `GMT${offset < 0 ? '-' : '+'}${hours}${minutes === 0 ? '' : `:${minutes}`}`;
}

/** Returns "New York" for America/New_York. */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}

/** Excludes bare offsets such as "+09:00", which only some engines accept. */
const TIME_ZONE_NAME = /^[A-Z][\w+-]*(\/[A-Z][\w+-]*)*$/;

export function isTimeZone(name: string): boolean {
  if (!TIME_ZONE_NAME.test(name)) return false;
  try {
    getFormatter(name);
    return true;
  } catch {
    return false;
  }
}

export const timeZoneInputSchema = z
  .string()
  .max(100)
  .refine(isTimeZone, 'timeZone must be an IANA time zone name');
