import { PublishError } from './publish-error';
import type { Attempt } from './publisher';

/**
 * Runs the sends of a network that has no idempotency key and cannot list its posts. Only a person
 * can settle an unknown outcome there, so it is never retried.
 */
export async function sendWithoutLookUp(
  attempt: Attempt,
  send: () => Promise<void>,
): Promise<void> {
  if (attempt.unsettledSince) {
    throw new PublishError(
      'outcome_unknown',
      `an earlier send cannot be checked (unsettledSince=${attempt.unsettledSince})`,
    );
  }
  try {
    await send();
  } catch (error) {
    if (!(error instanceof PublishError && error.isOutcomeUnknown)) throw error;
    throw new PublishError('outcome_unknown', error.message, {
      networkMessage: error.networkMessage,
      status: error.status,
    });
  }
}

/** Such a network, or a proxy before it, answers 429 and 503 without having handled the request. */
export function isRefusedUnhandled(status: number): boolean {
  return status === 429 || status === 503;
}
