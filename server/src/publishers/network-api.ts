import {
  addMilliseconds,
  DAY_MS,
  type Instant,
  SECOND_MS,
  systemClock,
} from '@yonkoma/domain/common/instants';
import type { FailureCode } from '@yonkoma/domain/connections/failure-codes';
import { SEND_TIMEOUT_MS } from '@yonkoma/domain/jobs/send-window';
import type { z } from 'zod';

import { WriteRefusedError } from '../http/outbound-fetch';
import { hasReplyStatus, PublishError } from './publish-error';
import type { Attempt } from './publisher';
import { cleanRemoteText } from './reply-schemas';
import type { Reply, Transport, TransportRequest } from './transport';

export interface NetworkRequest extends TransportRequest {
  /** Marks a request that can make something live. The attempt records it before it is sent. */
  sendFor?: Pick<Attempt, 'beginSend'>;
  /** Statuses outside 2xx that are not failures for this request. */
  acceptedStatuses?: number[];
  /** The status that proves success, for a reply that has no body to do so. */
  successStatus?: number;
  /** What a 400 or 422 means for this request; `content_rejected` by default. */
  rejectionCode?: FailureCode;
  /** Values to keep out of error messages, beside the bearer token and the form's values. */
  secrets?: string[];
}

/** What a network's error reply says. An absent field follows from the HTTP status. */
export interface NetworkFailure {
  message?: string;
  networkCode?: string;
  code?: FailureCode;
  isOutcomeUnknown?: boolean;
  /** When the rate limit ends, in milliseconds since the epoch. */
  resetTime?: number;
}

/** Returns null when the reply holds no error in the network's own format. */
export type FailureReader = (reply: Reply) => NetworkFailure | null;

export type NetworkApi = <Body>(
  request: NetworkRequest,
  schema: z.ZodType<Body>,
) => Promise<Reply<Body>>;

const MAX_PERMIT_COUNT = 3;
const MAX_MESSAGE_LENGTH = 300;
const MAX_RETRY_DELAY_MS = DAY_MS;

function getCodeForStatus(status: number, request: NetworkRequest): FailureCode {
  if (status >= 500) return 'network_error';
  if (status === 429) return 'rate_limited';
  if (status === 403) return 'not_permitted';
  if (status === 413 || status === 415) return 'media_rejected';
  if ([200, 400, 422].includes(status)) return request.rejectionCode ?? 'content_rejected';
  return 'unexpected_reply';
}

function getRetryTime({ status, headers }: Reply, failure: NetworkFailure | null): Instant | null {
  if (status !== 429 && status !== 503) return null;
  const now = systemClock.now();
  const retryAfter = headers.get('retry-after') ?? '';
  const delayMs = /^\d+$/.test(retryAfter)
    ? Number(retryAfter) * SECOND_MS
    : (Date.parse(retryAfter) || (failure?.resetTime ?? 0)) - Date.parse(now);
  return delayMs > 0 ? addMilliseconds(now, Math.min(delayMs, MAX_RETRY_DELAY_MS)) : null;
}

function redactSecrets(
  message: string,
  { accessToken, form, secrets = [] }: NetworkRequest,
): string {
  const { grant_type: _grantType, ...formValues } = form ?? {};
  return [accessToken, ...secrets, ...Object.values(formValues)].reduce<string>(
    (text, secret) => (secret ? text.replaceAll(secret, '…') : text),
    message,
  );
}

function createReplyError(
  request: NetworkRequest,
  reply: Reply,
  failure: NetworkFailure | null,
): PublishError {
  const { status } = reply;
  const code = failure?.code ?? getCodeForStatus(status, request);
  const mayHaveBeenAccepted =
    failure?.isOutcomeUnknown ?? (status >= 500 || status === 429 || status === 408);
  return new PublishError(
    code,
    `request was refused (host=${new URL(request.url).host}, status=${status})`,
    {
      status,
      networkCode: failure?.networkCode,
      isOutcomeUnknown: request.sendFor !== undefined && mayHaveBeenAccepted,
      retryAt: getRetryTime(reply, failure),
      networkMessage: failure?.message
        ? cleanRemoteText(redactSecrets(failure.message, request), MAX_MESSAGE_LENGTH)
        : null,
    },
  );
}

/** Calls one network, and turns every failure into a `PublishError`. */
export function createNetworkApi(transport: Transport, readFailure: FailureReader): NetworkApi {
  async function sendWithPermit(
    request: NetworkRequest,
    attempt: Pick<Attempt, 'beginSend'>,
  ): Promise<Reply> {
    for (let permitCount = 1; permitCount <= MAX_PERMIT_COUNT; permitCount += 1) {
      // After an expired permit, this throws if another worker has taken over meanwhile.
      const permit = await attempt.beginSend();
      try {
        return await transport({
          timeoutMs: SEND_TIMEOUT_MS,
          ...request,
          canWrite: permit.isValid,
        });
      } catch (error) {
        if (!(error instanceof WriteRefusedError)) throw error;
      }
    }
    throw new PublishError(
      'network_timeout',
      `each permit expired before the write (host=${new URL(request.url).host}, permitCount=${MAX_PERMIT_COUNT})`,
    );
  }

  async function sendRequest(request: NetworkRequest): Promise<Reply> {
    if (request.sendFor) return sendWithPermit(request, request.sendFor);
    try {
      return await transport(request);
    } catch (error) {
      throw error instanceof PublishError ? error.withOutcomeUnknown(false) : error;
    }
  }

  return async (request, schema) => {
    const reply = await sendRequest(request);
    if (!request.acceptedStatuses?.includes(reply.status)) {
      const failure = readFailure(reply);
      if (failure || reply.status >= 300) throw createReplyError(request, reply, failure);
    }
    const parsed = schema.safeParse(reply.body);
    const { successStatus = reply.status } = request;
    if (parsed.success && reply.status === successStatus) return { ...reply, body: parsed.data };
    const field = parsed.error?.issues[0]?.path.join('.') ?? 'status';
    throw new PublishError(
      'unexpected_reply',
      `reply has an unexpected form (host=${new URL(request.url).host}, field=${field})`,
      {
        status: reply.status,
        isOutcomeUnknown: request.sendFor !== undefined,
      },
    );
  };
}

/** Resolves to null where `call` fails with 404. */
export async function allowNotFound<Value>(call: Promise<Value>): Promise<Value | null> {
  try {
    return await call;
  } catch (error) {
    if (hasReplyStatus(error, 404)) return null;
    throw error;
  }
}
