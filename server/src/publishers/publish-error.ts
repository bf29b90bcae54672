import type { Instant } from '@yonkoma/domain/common/instants';
import type { FailureCode } from '@yonkoma/domain/connections/failure-codes';

/**
 * `retry` follows the retry schedule. `reconnect` is a definite refusal of the credential, which
 * expires the connection. `ask_user` means that the post may be live and cannot be checked.
 */
export type RecoveryAction = 'retry' | 'reconnect' | 'ask_user';

export interface PublishErrorOptions extends ErrorOptions {
  isOutcomeUnknown?: boolean;
  retryAt?: Instant | null;
  networkMessage?: string | null;
  networkCode?: string | null;
  status?: number | null;
}

const RECOVERY_BY_CODE: Partial<Record<FailureCode, RecoveryAction>> = {
  reconnect_required: 'reconnect',
  outcome_unknown: 'ask_user',
};

/** A failed call to a network. Neither `message` nor `networkMessage` holds a credential. */
export class PublishError extends Error {
  readonly recovery: RecoveryAction;
  /**
   * False when the request that followed the last `beginSend` certainly made nothing live. It says
   * nothing about earlier attempts, whose `unsettledSince` only `recordAbsent` clears.
   */
  readonly isOutcomeUnknown: boolean;
  /** The earliest time at which the network accepts another request, when it says so. */
  readonly retryAt: Instant | null;
  /** The network's own explanation, for display beside the translated reason. */
  readonly networkMessage: string | null;
  /** The network's own name for the error, when it has one. */
  readonly networkCode: string | null;
  /** The HTTP status of the reply, when there was one. */
  readonly status: number | null;

  constructor(
    readonly code: FailureCode,
    message: string,
    options: PublishErrorOptions = {},
  ) {
    super(message, options);
    this.name = 'PublishError';
    this.recovery = RECOVERY_BY_CODE[code] ?? 'retry';
    this.isOutcomeUnknown = options.isOutcomeUnknown ?? code === 'outcome_unknown';
    this.retryAt = options.retryAt ?? null;
    this.networkMessage = options.networkMessage ?? null;
    this.networkCode = options.networkCode ?? null;
    this.status = options.status ?? null;
  }

  withOutcomeUnknown(isOutcomeUnknown: boolean): PublishError {
    const { code, message, retryAt, networkMessage, networkCode, status, cause } = this;
    return new PublishError(code, message, {
      isOutcomeUnknown,
      retryAt,
      networkMessage,
      networkCode,
      status,
      cause,
    });
  }
}

export function hasFailureCode(error: unknown, code: FailureCode): error is PublishError {
  return error instanceof PublishError && error.code === code;
}

export function hasReplyStatus(error: unknown, status: number): error is PublishError {
  return error instanceof PublishError && error.status === status;
}

export function hasNetworkCode(error: unknown, networkCode: string): error is PublishError {
  return error instanceof PublishError && error.networkCode === networkCode;
}
