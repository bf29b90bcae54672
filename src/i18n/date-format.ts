import type { I18n } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { type Instant, MINUTE_MS } from '@yonkoma/domain/common/instants';
import type { Locale } from '@yonkoma/domain/common/locales';
import { getDaysBetween, type LocalDate, type LocalTime } from '@yonkoma/domain/time/local-date';
import { toWallClock } from '@yonkoma/domain/time/time-zone';

import { formatRelativeTime } from './relative-time';

const DATE_STYLES = {
  /** Fri 22 Jan */
  short: { weekday: 'short', day: 'numeric', month: 'short' },
  /** Friday 22 January */
  long: { weekday: 'long', day: 'numeric', month: 'long' },
  /** 22 Jan */
  dayMonth: { day: 'numeric', month: 'short' },
  /** 22 January */
  dayMonthLong: { day: 'numeric', month: 'long' },
  /** Fri, 22 Jan 2027 */
  full: { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' },
  /** January 2027 */
  monthYear: { month: 'long', year: 'numeric' },
  /** Jan */
  month: { month: 'short' },
  /** Fri */
  weekday: { weekday: 'short' },
  /** Friday */
  weekdayLong: { weekday: 'long' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;
export type DateStyle = keyof typeof DATE_STYLES;

const STYLES_WITH_OPTIONAL_YEAR: DateStyle[] = ['short', 'long', 'dayMonth', 'dayMonthLong'];

const formatters = new Map<string, Intl.DateTimeFormat>();

/** Formats a wall-clock time as if it were UTC, so that Intl does no time-zone conversion. */
function formatWallClock(
  locale: string,
  dateTime: string,
  options: Intl.DateTimeFormatOptions,
): string {
  const key = locale + JSON.stringify(options);
  // Persian and Thai default to other calendars, which would disagree with the month grid.
  const languageTag = `${locale === 'en' ? 'en-GB' : locale}-u-ca-gregory`;
  const formatter =
    formatters.get(key) ?? new Intl.DateTimeFormat(languageTag, { ...options, timeZone: 'UTC' });
  formatters.set(key, formatter);
  return formatter.format(new Date(`${dateTime}Z`));
}

export function createDateFormat(i18n: I18n, timeZone: string, getNow: () => Instant) {
  const toLocalDate = (instant: Instant) => toWallClock(instant, timeZone).date;
  const getElapsedMinutes = (instant: Instant) =>
    Math.trunc((Date.parse(getNow()) - Date.parse(instant)) / MINUTE_MS);

  /** Adds the year when it is not the current one. */
  function formatLocalDate(date: LocalDate, style: DateStyle = 'short'): string {
    const needsYear =
      STYLES_WITH_OPTIONAL_YEAR.includes(style) &&
      date.slice(0, 4) !== toLocalDate(getNow()).slice(0, 4);
    return formatWallClock(i18n.locale, `${date}T12:00`, {
      ...DATE_STYLES[style],
      ...(needsYear && { year: 'numeric' }),
    });
  }

  function formatLocalTime(time: LocalTime): string {
    return formatWallClock(i18n.locale, `2000-01-01T${time}`, {
      hour: '2-digit',
      minute: '2-digit',
      hourCycle: 'h23',
    });
  }

  function findDayName(date: LocalDate): string | undefined {
    const dayOffset = getDaysBetween(toLocalDate(getNow()), date);
    const dayName = [msg`Yesterday`, msg`Today`, msg`Tomorrow`][dayOffset + 1];
    return dayName && i18n._(dayName);
  }

  const formatLocalDay = (date: LocalDate) => findDayName(date) ?? formatLocalDate(date);
  const formatTime = (instant: Instant) => formatLocalTime(toWallClock(instant, timeZone).time);
  const formatDate = (instant: Instant, style?: DateStyle) =>
    formatLocalDate(toLocalDate(instant), style);
  const formatDay = (instant: Instant) => formatLocalDay(toLocalDate(instant));
  const isToday = (instant: Instant) => toLocalDate(instant) === toLocalDate(getNow());

  function joinDateAndTime(date: string, time: string): string {
    return i18n._(
      msg({
        message: `${date}, ${time}`,
        comment: 'As in "Fri 22 Jan, 09:30" and "Today, 12:00".',
      }),
    );
  }

  return {
    timeZone,
    isToday,
    formatLocalDate,
    formatLocalTime,
    /** "Today", "Tomorrow", "Yesterday" or "Fri 22 Jan". */
    formatLocalDay,
    /** "09:30" */
    formatTime,
    /** "Fri 22 Jan" */
    formatDate,
    /** "Today", "Tomorrow", "Yesterday" or "Fri 22 Jan". */
    formatDay,
    /** "Fri 22 Jan, 09:30" */
    formatDateTime: (instant: Instant) => joinDateAndTime(formatDate(instant), formatTime(instant)),
    /** "Today, 12:00" or "Fri 22 Jan, 09:30". */
    formatDayTime: (instant: Instant) => joinDateAndTime(formatDay(instant), formatTime(instant)),
    /** "08:21" for today, else as `formatDay`. */
    formatTimestamp: (instant: Instant) =>
      isToday(instant) ? formatTime(instant) : formatDay(instant),
    /** "just now", "2 hours ago" or "in 3 days". */
    formatRelative: (instant: Instant) =>
      getElapsedMinutes(instant) === 0
        ? i18n._(msg`just now`)
        : formatRelativeTime(new Date(instant), new Date(getNow()), i18n.locale as Locale),
    /** The time since `instant` in its largest unit: "5 min", "2 h" or "3 d". */
    formatAge: (instant: Instant): string => {
      const minutes = Math.max(1, getElapsedMinutes(instant));
      const hours = Math.floor(minutes / 60);
      const days = Math.floor(hours / 24);
      if (days > 0) return i18n._(msg({ message: `${days} d`, comment: 'Days, abbreviated.' }));
      if (hours > 0) return i18n._(msg({ message: `${hours} h`, comment: 'Hours, abbreviated.' }));
      return i18n._(msg({ message: `${minutes} min`, comment: 'Minutes, abbreviated.' }));
    },
  };
}

export type DateFormat = ReturnType<typeof createDateFormat>;
