export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A point in time in the format of `Date.prototype.toISOString`, so that instants sort as strings. */
export type Instant = string;

export function addMilliseconds(instant: Instant, milliseconds: number): Instant {
  return new Date(Date.parse(instant) + milliseconds).toISOString();
}

/** Returns `end` minus `start`, which is negative when `end` is the earlier instant. */
export function getMillisecondsBetween(start: Instant, end: Instant): number {
  return Date.parse(end) - Date.parse(start);
}

export interface Clock {
  now(): Instant;
}

export const systemClock: Clock = { now: () => new Date().toISOString() };
