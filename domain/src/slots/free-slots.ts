import { addMilliseconds, type Instant, MINUTE_MS } from '../common/instants';
import { addDays, getWeekday } from '../time/local-date';
import { toInstant, toWallClock } from '../time/time-zone';
import { isSchedulableTime } from '../versions/schedule';
import type { Slot } from './schemas';

export const OFFERED_SLOT_COUNT = 3;
const SEARCH_DAY_COUNT = 2 * 366;

/** One connection's weekly slots, and the times of its scheduled versions. */
export interface SlotSchedule {
  slots: Slot[];
  occupiedInstants: Instant[];
}

/** Returns the distinct slots, by weekday and then by time. */
export function normalizeSlots(slots: Slot[]): Slot[] {
  const slotByKey = new Map(slots.map((slot) => [`${slot.weekday} ${slot.time}`, slot]));
  return [...slotByKey].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, slot]) => slot);
}

function toEpochMinute(instant: Instant): number {
  return Math.floor(Date.parse(instant) / MINUTE_MS);
}

/** Returns up to `count` slot times, earliest first, that can be scheduled and hold no version. */
export function findFreeSlots(
  { slots, occupiedInstants }: SlotSchedule,
  count: number,
  timeZone: string,
  now: Instant,
): Instant[] {
  if (slots.length === 0) return [];
  const occupiedMinutes = new Set(occupiedInstants.map(toEpochMinute));
  const today = toWallClock(now, timeZone).date;
  // A set, because a time that daylight saving skips can land on another slot.
  const freeInstants = new Set<Instant>();
  for (let dayIndex = 0; dayIndex < SEARCH_DAY_COUNT && freeInstants.size < count; dayIndex += 1) {
    const date = addDays(today, dayIndex);
    const weekday = getWeekday(date);
    slots
      .filter((slot) => slot.weekday === weekday)
      .map(({ time }) => toInstant({ date, time }, timeZone))
      .filter(
        (instant) =>
          isSchedulableTime(instant, now) && !occupiedMinutes.has(toEpochMinute(instant)),
      )
      .forEach((instant) => freeInstants.add(instant));
  }
  return [...freeInstants].sort().slice(0, count);
}

/** Returns `scheduledAt` if the version can still be scheduled for it. */
export function getUsableTime(scheduledAt: Instant | null, now: Instant): Instant | null {
  return scheduledAt && isSchedulableTime(scheduledAt, now) ? scheduledAt : null;
}

/** The time to offer first: the version's own, the next free slot, or a full hour that is not too near. */
export function getSuggestedTime(
  scheduledAt: Instant | null,
  freeSlots: Instant[],
  timeZone: string,
  now: Instant,
): Instant {
  const { date, time } = toWallClock(addMilliseconds(now, 90 * MINUTE_MS), timeZone);
  return (
    getUsableTime(scheduledAt, now) ??
    freeSlots[0] ??
    toInstant({ date, time: `${time.slice(0, 2)}:00` }, timeZone)
  );
}
