import { setTimeout } from 'node:timers/promises';

import { MINUTE_MS, SECOND_MS } from '@yonkoma/domain/common/instants';

import { PublishError } from './publish-error';

const FIRST_INTERVAL_MS = 250;
const MAX_INTERVAL_MS = 10 * SECOND_MS;
const PROCESSING_TIMEOUT_MS = 30 * MINUTE_MS;

/** Polls `isProcessed`, at growing intervals, until it is true. */
export async function waitUntilProcessed(
  isProcessed: () => Promise<boolean>,
  signal: AbortSignal,
): Promise<void> {
  const deadline = Date.now() + PROCESSING_TIMEOUT_MS;
  let intervalMs = FIRST_INTERVAL_MS;
  while (!(await isProcessed())) {
    if (Date.now() > deadline) {
      throw new PublishError(
        'media_processing',
        `media is still being processed (timeoutMs=${PROCESSING_TIMEOUT_MS})`,
      );
    }
    await setTimeout(intervalMs, undefined, { signal });
    intervalMs = Math.min(intervalMs * 2, MAX_INTERVAL_MS);
  }
}
