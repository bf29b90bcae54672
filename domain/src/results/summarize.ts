import type { Instant } from '../common/instants';
import {
  addDays,
  DAYS_PER_WEEK,
  getDaysBetween,
  listDates,
  type LocalDate,
} from '../time/local-date';
import { getStartOfDay, toWallClock } from '../time/time-zone';
import type { Metrics } from '../versions/schemas';
import {
  type DailyResults,
  MAX_RESULT_DAYS,
  type MetricName,
  type PeriodResults,
  type ResultSummary,
} from './schemas';

/** The sums over one connection's published versions of one day. */
export interface ResultGroup extends Metrics {
  connectionId: string;
  postCount: number;
  readAt: Instant | null;
  /** The index of the versions' publication day among the reported dates, or -1 before them. */
  dayIndex: number;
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

/** The days from a campaign's first post to its last: at least a week, and at most the last `MAX_RESULT_DAYS`. */
export function listCampaignDates(
  firstPublishedAt: Instant,
  lastPublishedAt: Instant,
  timeZone: string,
): LocalDate[] {
  const firstDate = toWallClock(firstPublishedAt, timeZone).date;
  const spanDayCount = getDaysBetween(firstDate, toWallClock(lastPublishedAt, timeZone).date) + 1;
  const dayCount = Math.min(Math.max(spanDayCount, DAYS_PER_WEEK), MAX_RESULT_DAYS);
  return listPeriodDates(dayCount, timeZone, lastPublishedAt);
}

function sumMetric(groups: ResultGroup[], name: MetricName): number | null {
  const values = groups.map((group) => group[name]).filter((value) => value !== null);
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

/** A group from before `dates` counts toward the totals and toward no day. */
export function summarizeResults(groups: ResultGroup[], dates: LocalDate[]): DailyResults {
  const connectionIds = [...new Set(groups.map((group) => group.connectionId))].sort();
  return {
    ...sumGroups(groups),
    connections: connectionIds.map((connectionId) => ({
      connectionId,
      ...sumGroups(groups.filter((group) => group.connectionId === connectionId)),
    })),
    days: dates.map((date, index) => ({
      date,
      ...sumGroups(groups.filter((group) => group.dayIndex === index)),
    })),
    readAt:
      groups
        .flatMap((group) => group.readAt ?? [])
        .sort()
        .at(-1) ?? null,
  };
}

/** The groups from before `dates` are the previous period. */
export function summarizePeriod(groups: ResultGroup[], dates: LocalDate[]): PeriodResults {
  return {
    ...summarizeResults(
      groups.filter((group) => group.dayIndex >= 0),
      dates,
    ),
    previousTotals: sumGroups(groups.filter((group) => group.dayIndex < 0)).totals,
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
