import { addMilliseconds, DAY_MS, HOUR_MS, type Instant, MINUTE_MS } from '../common/instants';
import type { Network } from '../connections/schemas';

export const SCAN_INTERVAL_MS = 5 * MINUTE_MS;

/**
 * Reads per account and scan, for the networks that report metrics. LINE allows 60 an hour,
 * Mastodon 300 calls in 5 minutes and PeerTube 50 in 10 seconds; publishing shares the last two.
 */
export const READ_BUDGET_BY_NETWORK: Partial<Record<Network, number>> = {
  feed_a: 50,
  feed_b: 50,
  video: 15,
  line: 4,
};

export function reportsMetrics(network: Network): boolean {
  return network in READ_BUDGET_BY_NETWORK;
}

/** The ages of a post at which its metrics are read. Most of the change comes in the first day. */
const READ_AGES_MS = [
  15 * MINUTE_MS,
  ...[1, 3, 6, 12].map((hours) => hours * HOUR_MS),
  ...[1, 2, 4, 7, 14, 30].map((days) => days * DAY_MS),
];

export const FIRST_READ_AGE_MS = Math.min(...READ_AGES_MS);
export const LAST_READ_AGE_MS = Math.max(...READ_AGES_MS);

/** Returns the first read time after `now`, or null when the last one has passed. */
export function getNextReadAt(publishedAt: Instant, now: Instant): Instant | null {
  return (
    READ_AGES_MS.map((age) => addMilliseconds(publishedAt, age)).find((instant) => instant > now) ??
    null
  );
}
