import { SECOND_MS } from '@yonkoma/domain/common/instants';
import { MEGABYTE } from '@yonkoma/domain/common/limits';

import {
  AddressNotAllowedError,
  type OutboundFetch,
  type OutboundRequestInit,
  WriteRefusedError,
} from '../http/outbound-fetch';
import { PublishError } from './publish-error';

export interface TransportRequest extends Pick<OutboundRequestInit, 'canWrite'> {
  url: string;
  /** GET, or POST when there is a body. */
  method?: 'POST' | 'PUT' | 'DELETE';
  query?: Record<string, string>;
  headers?: Record<string, string>;
  /** Sent as a bearer token. */
  accessToken?: string;
  json?: object;
  form?: Record<string, string>;
  body?: Uint8Array<ArrayBuffer> | ReadableStream;
  timeoutMs?: number;
  signal?: AbortSignal;
}

export interface Reply<Body = unknown> {
  status: number;
  headers: Headers;
  /** The parsed JSON; null when the body is empty or is not JSON. */
  body: Body;
}

/** Resolves for any HTTP status. Its errors have `isOutcomeUnknown` if the request may have arrived. */
export type Transport = (request: TransportRequest) => Promise<Reply>;

export const DEFAULT_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_REPLY_BYTES = 4 * MEGABYTE;

/** Failures that occur before any byte of the request is written. */
const CONNECT_ERROR_CODES = new Set([
  'ENOTFOUND',
  'EAI_AGAIN',
  'ECONNREFUSED',
  'UND_ERR_CONNECT_TIMEOUT',
]);

function createRequestInit(request: TransportRequest): OutboundRequestInit & { duplex: 'half' } {
  const { json, form, accessToken } = request;
  const body = json ? JSON.stringify(json) : form ? new URLSearchParams(form) : request.body;
  const headers = new Headers({
    accept: 'application/json',
    'user-agent': 'Yonkoma',
    ...request.headers,
  });
  if (json) headers.set('content-type', 'application/json');
  if (accessToken) headers.set('authorization', `Bearer ${accessToken}`);
  return {
    method: request.method ?? (body ? 'POST' : 'GET'),
    headers,
    body,
    duplex: 'half',
    canWrite: request.canWrite,
    // A redirect is never followed, since it would carry a credential in the body to another host.
    // Unless `redirect` is `error` and `window` is null, fetch keeps a streamed body in memory.
    redirect: body instanceof ReadableStream ? 'error' : 'manual',
    window: null,
  };
}

async function readJson(response: Response): Promise<unknown> {
  const chunks: Uint8Array[] = [];
  let byteCount = 0;
  for await (const chunk of (response.body ?? []) as AsyncIterable<Uint8Array>) {
    byteCount += chunk.length;
    if (byteCount > MAX_REPLY_BYTES) {
      const message = `reply must be at most ${MAX_REPLY_BYTES} bytes`;
      throw new PublishError('unexpected_reply', message, { isOutcomeUnknown: true });
    }
    chunks.push(chunk);
  }
  try {
    return JSON.parse(Buffer.concat(chunks).toString());
  } catch {
    return null;
  }
}

function toConnectionError(error: unknown, host: string): PublishError {
  const errorCode = (error as { cause?: { code?: string } }).cause?.code ?? 'none';
  const wasNotSent = error instanceof AddressNotAllowedError || CONNECT_ERROR_CODES.has(errorCode);
  return new PublishError(
    'network_unreachable',
    `request failed (host=${host}, errorCode=${errorCode})`,
    {
      isOutcomeUnknown: !wasNotSent,
      cause: error instanceof AddressNotAllowedError ? error : undefined,
    },
  );
}

export function createTransport(outboundFetch: OutboundFetch): Transport {
  return async (request) => {
    const { timeoutMs = DEFAULT_TIMEOUT_MS } = request;
    const url = new URL(request.url);
    url.search = new URLSearchParams(request.query).toString();
    const timeoutSignal = AbortSignal.timeout(timeoutMs);
    const signal = request.signal
      ? AbortSignal.any([timeoutSignal, request.signal])
      : timeoutSignal;
    try {
      const response = await outboundFetch(url, { ...createRequestInit(request), signal });
      return { status: response.status, headers: response.headers, body: await readJson(response) };
    } catch (error) {
      request.signal?.throwIfAborted();
      if (error instanceof PublishError || error instanceof WriteRefusedError) throw error;
      if (!timeoutSignal.aborted) throw toConnectionError(error, url.host);
      const message = `request timed out (host=${url.host}, timeoutMs=${timeoutMs})`;
      throw new PublishError('network_timeout', message, { isOutcomeUnknown: true });
    }
  };
}
