import { DomainError } from '../common/errors';
import { DAY_MS, getMillisecondsBetween, HOUR_MS } from '../common/instants';
import type { CalendarQuery } from './schemas';

export const MAX_CALENDAR_DAYS = 62;

/** The extra hour admits 62 local days across the end of daylight saving. */
const MAX_RANGE_MS = MAX_CALENDAR_DAYS * DAY_MS + HOUR_MS;

export function requireCalendarRange({ from, to }: CalendarQuery): void {
  if (to < from) {
    throw new DomainError('invalid_request', `to must not precede from (from=${from}, to=${to})`);
  }
  if (getMillisecondsBetween(from, to) > MAX_RANGE_MS) {
    throw new DomainError(
      'calendar_range_too_long',
      `to must be at most ${MAX_CALENDAR_DAYS} days after from (from=${from}, to=${to})`,
      { limit: MAX_CALENDAR_DAYS },
    );
  }
}
