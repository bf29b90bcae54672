import type { ApiClient } from '@yonkoma/domain/api';
import type { Endpoint, EndpointGroup } from '@yonkoma/domain/common/endpoint';
import { hasErrorCode } from '@yonkoma/domain/common/errors';
import axios from 'axios';

import { deriveClient } from './derive-client';
import { createResponseError, isUnreachableError, UnreachableError } from './errors';

export interface ApiOptions {
  baseUrl: string;
  getToken?: () => string | null;
  timeoutMs?: number;
  /** Called when the server refuses `token`, which may no longer be the current one. */
  onUnauthenticated?: (token: string) => void;
  /** Called after each request with whether the API answered it. */
  onRequestSettled?: (isReachable: boolean) => void;
}

const READ_TIMEOUT_MS = 10_000;
/** A write may wait for a network, as when a connection is verified. */
const WRITE_TIMEOUT_MS = 30_000;
const LARGE_WRITE_TIMEOUT_MS = 120_000;

function getTimeoutMs({ method, maxBodyBytes }: Endpoint): number {
  if (method === 'GET') return READ_TIMEOUT_MS;
  return maxBodyBytes ? LARGE_WRITE_TIMEOUT_MS : WRITE_TIMEOUT_MS;
}

export function getAuthorizationHeaders(token: string | null): Record<string, string> {
  return token ? { Authorization: `Bearer ${token}` } : {};
}

/**
 * Runs one HTTP exchange with the API and returns the body of a 2xx reply. `send` must resolve for
 * every status and throw `UnreachableError` when there is no reply.
 */
export async function runRequest(
  options: ApiOptions,
  send: (headers: Record<string, string>) => Promise<{ status: number; data: unknown }>,
): Promise<unknown> {
  const token = options.getToken?.() ?? null;
  try {
    const { status, data } = await send(getAuthorizationHeaders(token));
    if (status < 200 || status >= 300) throw createResponseError(status, data);
    options.onRequestSettled?.(true);
    return status === 204 ? undefined : data;
  } catch (error) {
    options.onRequestSettled?.(!isUnreachableError(error));
    if (token && hasErrorCode(error, 'unauthenticated')) options.onUnauthenticated?.(token);
    throw error;
  }
}

function formatPath(path: string, params: Record<string, string> = {}): string {
  return path.replace(/:(\w+)/g, (_match, name: string) => encodeURIComponent(params[name] ?? ''));
}

/** The HTTP client of `api`. Its methods throw `DomainError` or `UnreachableError`. */
export function createApiClient<Api extends Record<string, EndpointGroup>>(
  api: Api,
  options: ApiOptions,
): ApiClient<Api> {
  const http = axios.create({
    baseURL: options.baseUrl,
    validateStatus: null,
    // An array is sent as a repeated key, which is how the server parses a query string.
    paramsSerializer: { indexes: null },
  });
  return deriveClient(api, ({ endpoint }, { params, query, body }) =>
    runRequest(options, (headers) =>
      http
        .request<unknown>({
          method: endpoint.method,
          url: formatPath(endpoint.path, params),
          params: query,
          data: endpoint.method === 'GET' ? undefined : (body ?? {}),
          timeout: options.timeoutMs ?? getTimeoutMs(endpoint),
          headers,
        })
        .catch((cause: unknown) => {
          throw new UnreachableError(`no reply to ${endpoint.method} ${endpoint.path}`, { cause });
        }),
    ),
  );
}
