import type { Instant } from '../common/instants';
import { hasPermission, type Role } from '../common/permissions';
import type { LocalDate, LocalTime } from '../time/local-date';
import { toWallClock } from '../time/time-zone';
import type { Version } from '../versions/schemas';
import { CALENDAR_STATUSES, type CalendarEntry } from './schemas';

/** An entry with its wall-clock time in the workspace's time zone. */
export interface LocalEntry extends CalendarEntry {
  date: LocalDate;
  time: LocalTime;
}

/** Returns null for a version that the calendar does not show. */
export function getCalendarInstant(
  version: Pick<Version, 'status' | 'scheduledAt' | 'publishedAt'>,
): Instant | null {
  return CALENDAR_STATUSES.includes(version.status)
    ? (version.publishedAt ?? version.scheduledAt)
    : null;
}

export function canMoveEntry(entry: Pick<CalendarEntry, 'status'>, role: Role): boolean {
  return entry.status === 'scheduled' && hasPermission(role, 'edit');
}

/** Each day's entries, earliest first. */
export function groupEntriesByDate(
  entries: CalendarEntry[],
  timeZone: string,
): Map<LocalDate, LocalEntry[]> {
  const entriesByDate = new Map<LocalDate, LocalEntry[]>();
  const sortedEntries = [...entries].sort(
    (a, b) => Date.parse(a.startsAt) - Date.parse(b.startsAt),
  );
  for (const entry of sortedEntries) {
    const wallClock = toWallClock(entry.startsAt, timeZone);
    const dayEntries = entriesByDate.get(wallClock.date) ?? [];
    dayEntries.push({ ...entry, ...wallClock });
    entriesByDate.set(wallClock.date, dayEntries);
  }
  return entriesByDate;
}

/** The status that stands for several entries: the one that most needs attention. */
export function getDominantStatus(entries: CalendarEntry[]): CalendarEntry['status'] | undefined {
  const statusesByUrgency = ['failed', 'publishing', 'scheduled', 'published'] as const;
  return statusesByUrgency.find((status) => entries.some((entry) => entry.status === status));
}
