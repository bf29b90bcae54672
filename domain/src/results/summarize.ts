import type { Instant } from '../common/instants';
import { addDays, listDates, type LocalDate } from '../time/local-date';
import { getStartOfDay, toWallClock } from '../time/time-zone';
import type { Metrics } from '../versions/schemas';
import type { MetricName, PeriodResults, ResultSummary } from './schemas';

/** The sums over some of one connection's published versions. */
export interface ResultGroup extends Metrics {
  connectionId: string;
  postCount: number;
  readAt: Instant | null;
}

export const NO_METRICS: Metrics = { reach: null, reactions: null, clicks: null };

/** The `dayCount` days that end with today. */
export function listPeriodDates(dayCount: number, timeZone: string, now: Instant): LocalDate[] {
  return listDates(addDays(toWallClock(now, timeZone).date, 1 - dayCount), dayCount);
}

/** The start of the period of `dayCount` days that ends with today. */
export function getPeriodStart(dayCount: number, timeZone: string, now: Instant): Instant {
  return getStartOfDay(addDays(toWallClock(now, timeZone).date, 1 - dayCount), timeZone);
}

function sumMetric(groups: ResultGroup[], name: MetricName): number | null {
  const values = groups.flatMap((group) => group[name] ?? []);
  return values.length === 0 ? null : values.reduce((sum, value) => sum + value);
}

function sumGroups(groups: ResultGroup[]): Pick<ResultSummary, 'postCount' | 'totals'> {
  return {
    postCount: groups.reduce((sum, group) => sum + group.postCount, 0),
    totals: {
      reach: sumMetric(groups, 'reach'),
      reactions: sumMetric(groups, 'reactions'),
      clicks: sumMetric(groups, 'clicks'),
    },
  };
}

export function summarizeResults(groups: ResultGroup[]): ResultSummary {
  const connectionIds = [...new Set(groups.map((group) => group.connectionId))].sort();
  return {
    ...sumGroups(groups),
    connections: connectionIds.map((connectionId) => ({
      connectionId,
      ...sumGroups(groups.filter((group) => group.connectionId === connectionId)),
    })),
    readAt:
      groups
        .flatMap((group) => group.readAt ?? [])
        .sort()
        .at(-1) ?? null,
  };
}

/** `dayIndex` is the group's index in `dates`, or negative for the period before them. */
export function summarizePeriod(
  groups: (ResultGroup & { dayIndex: number })[],
  dates: LocalDate[],
): PeriodResults {
  return {
    ...summarizeResults(groups.filter((group) => group.dayIndex >= 0)),
    previousTotals: sumGroups(groups.filter((group) => group.dayIndex < 0)).totals,
    days: dates.map((date, index) => ({
      date,
      ...sumGroups(groups.filter((group) => group.dayIndex === index)),
    })),
  };
}

/** Returns 0.24 for a rise of 24%, or null when there is no previous value to compare with. */
export function getRelativeChange(
  value: number | null,
  previousValue: number | null,
): number | null {
  return value === null || !previousValue ? null : (value - previousValue) / previousValue;
}

/** Keeps a number that an earlier read gave and the network has since stopped reporting. */
export function mergeMetrics(previous: Metrics | null, next: Metrics): Metrics {
  return {
    reach: next.reach ?? previous?.reach ?? null,
    reactions: next.reactions ?? previous?.reactions ?? null,
    clicks: next.clicks ?? previous?.clicks ?? null,
  };
}
