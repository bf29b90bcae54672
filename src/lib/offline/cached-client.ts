import { workspaceApi } from '@yonkoma/domain/api';
import { hasErrorCode } from '@yonkoma/domain/common/errors';
import { type Version, versionSchema } from '@yonkoma/domain/versions/schemas';

import {
  callOperation,
  deriveClient,
  type Operation,
  type UntypedRequest,
} from '../api/derive-client';
import { isUnreachableError } from '../api/errors';
import type { ResourceName, WorkspaceApiClient } from '../api/workspace-client';
import { createCacheKey, type ResponseCache } from './response-cache';

export interface CachedClientOptions {
  httpClient: WorkspaceApiClient;
  cache: ResponseCache;
  isOnline: () => boolean;
  /** Called when a reply that was served from the cache turns out to be out of date. */
  onStale: (resource: ResourceName) => void;
}

export function isReadOperation({ endpoint }: Operation): boolean {
  return endpoint.method === 'GET';
}

export function createIdKey(operationName: string, id: string): string {
  return createCacheKey(operationName, { params: { id } });
}

/** Returns the later of `version` and the cached copy: a slow read can arrive after a save. */
export function cacheVersion(cache: ResponseCache, version: Version): Version {
  const key = createIdKey('versions.get', version.id);
  const cachedVersion = cache.get<Version>(key);
  if (cachedVersion && cachedVersion.revision > version.revision) return cachedVersion;
  cache.set(key, version);
  return version;
}

function isAccessError(error: unknown): boolean {
  return hasErrorCode(error, 'not_found') || hasErrorCode(error, 'forbidden');
}

/**
 * Answers a read from the cache while offline, when the request gets no reply, and the first time
 * that it is made after a start. In that last case the server is asked in the background.
 */
export function createCachedClient(options: CachedClientOptions): WorkspaceApiClient {
  const { httpClient, cache, isOnline, onStale } = options;
  const requestedKeys = new Set<string>();

  async function fetchResponse(operation: Operation, request: UntypedRequest, key: string) {
    try {
      const response = await callOperation(httpClient, operation, request);
      if (operation.endpoint.response === versionSchema) {
        return cacheVersion(cache, response as Version);
      }
      cache.set(key, response);
      return response;
    } catch (error) {
      if (isAccessError(error)) cache.delete(key);
      throw error;
    }
  }

  async function read(operation: Operation, request: UntypedRequest): Promise<unknown> {
    const key = createCacheKey(`${operation.resource}.${operation.name}`, request);
    const cachedResponse = cache.get(key);
    const isFirstRequest = !requestedKeys.has(key);
    requestedKeys.add(key);
    if (cachedResponse === undefined) return fetchResponse(operation, request, key);
    if (!isOnline()) return cachedResponse;

    const freshResponse = fetchResponse(operation, request, key);
    if (!isFirstRequest) {
      return freshResponse.catch((error: unknown) => {
        if (isUnreachableError(error)) return cachedResponse;
        throw error;
      });
    }
    void freshResponse
      .then(
        (response) => JSON.stringify(response) !== JSON.stringify(cachedResponse),
        isAccessError,
      )
      .then((isStale) => isStale && onStale(operation.resource as ResourceName));
    return cachedResponse;
  }

  async function write(operation: Operation, request: UntypedRequest): Promise<unknown> {
    const response = await callOperation(httpClient, operation, request);
    if (operation.endpoint.response === versionSchema) cacheVersion(cache, response as Version);
    return response;
  }

  return deriveClient(workspaceApi, (operation, request) => {
    // An export must be current, and its pages would push everything else out of the cache.
    if (operation.resource === 'csv') return callOperation(httpClient, operation, request);
    return isReadOperation(operation) ? read(operation, request) : write(operation, request);
  });
}
