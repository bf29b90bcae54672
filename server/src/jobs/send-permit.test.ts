import { addMilliseconds } from '@yonkoma/domain/common/instants';
import { SEND_PERMIT_MS } from '@yonkoma/domain/jobs/send-window';
import { afterEach, expect, test, vi } from 'vitest';

import { createSendPermit } from './send-permit';

const NOW = '2027-01-10T09:00:00.000Z';

afterEach(() => vi.useRealTimers());

test('a permit expires when only the wall clock has advanced', () => {
  const clock = { now: () => NOW };
  const permit = createSendPermit(clock);
  clock.now = () => addMilliseconds(NOW, SEND_PERMIT_MS);
  expect(permit.isValid()).toBe(false);
});

test('a permit expires when only the monotonic clock has advanced', () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  const permit = createSendPermit({ now: () => NOW });
  vi.advanceTimersByTime(SEND_PERMIT_MS);
  expect(permit.isValid()).toBe(false);
});
