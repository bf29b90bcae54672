import { addMilliseconds, type Instant, SECOND_MS } from '../common/instants';

/** A request that can make a post live is written within this time of its record, or not at all. */
export const SEND_PERMIT_MS = 10 * SECOND_MS;

/** How long a network has to answer such a request. */
export const SEND_TIMEOUT_MS = 30 * SECOND_MS;

/** Before this time, a look-up could miss a post whose request is still in flight. */
export function getSendWindowEnd(sendAt: Instant): Instant {
  return addMilliseconds(sendAt, SEND_PERMIT_MS + SEND_TIMEOUT_MS);
}
