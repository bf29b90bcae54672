import { addMilliseconds, type Instant, MINUTE_MS } from '../common/instants';

const RETRY_DELAYS_MINUTES = [1, 5, 15];

export const MAX_RETRY_COUNT = RETRY_DELAYS_MINUTES.length;

/**
 * Returns when to try again after attempt number `attemptCount` failed at `now`, or null when it
 * was the last. `notBefore` is the time that the network asked for, if it named one.
 */
export function getRetryTime(
  attemptCount: number,
  now: Instant,
  notBefore: Instant | null,
): Instant | null {
  const delayMinutes = RETRY_DELAYS_MINUTES[attemptCount - 1];
  if (delayMinutes === undefined) return null;
  const retryTime = addMilliseconds(now, delayMinutes * MINUTE_MS);
  return notBefore !== null && notBefore > retryTime ? notBefore : retryTime;
}
