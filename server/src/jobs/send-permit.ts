import { type Clock, getMillisecondsBetween } from '@yonkoma/domain/common/instants';
import { SEND_PERMIT_MS } from '@yonkoma/domain/jobs/send-window';

import type { SendPermit } from '../publishers/publisher';

/**
 * Either of two clocks expires the permit: the wall clock can be set back, and the monotonic clock
 * stands still while the machine is suspended.
 */
export function createSendPermit(clock: Clock): SendPermit {
  const issuedAt = clock.now();
  const startTime = performance.now();
  return {
    isValid: () =>
      getMillisecondsBetween(issuedAt, clock.now()) < SEND_PERMIT_MS &&
      performance.now() - startTime < SEND_PERMIT_MS,
  };
}
