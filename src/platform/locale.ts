import { getCalendars, Weekday } from 'expo-localization';

export function getTimeZone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

export function getFirstWeekday(): number {
  return (getCalendars()[0].firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY;
}
