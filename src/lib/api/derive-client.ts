import type { ApiClient } from '@yonkoma/domain/api';
import type { Endpoint, EndpointGroup } from '@yonkoma/domain/common/endpoint';

export interface UntypedRequest {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
}

export interface Operation {
  resource: string;
  name: string;
  endpoint: Endpoint;
}

/** Builds a typed client whose every method calls `send`. */
export function deriveClient<Api extends Record<string, EndpointGroup>>(
  api: Api,
  send: (operation: Operation, request: UntypedRequest) => Promise<unknown>,
): ApiClient<Api> {
  const resources = Object.entries(api).map(([resource, endpoints]) => {
    const methods = Object.entries(endpoints).map(([name, endpoint]) => [
      name,
      (request: UntypedRequest = {}) => send({ resource, name, endpoint }, request),
    ]);
    return [resource, Object.fromEntries(methods) as unknown];
  });
  return Object.fromEntries(resources) as ApiClient<Api>;
}

/** Calls the method of `client` that `operation` names. */
export function callOperation(
  client: object,
  { resource, name }: Operation,
  request: UntypedRequest,
): Promise<unknown> {
  type UntypedClient = Record<string, Record<string, (request: unknown) => Promise<unknown>>>;
  return (client as UntypedClient)[resource]![name]!(request);
}
