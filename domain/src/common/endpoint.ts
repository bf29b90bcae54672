import type { z } from 'zod';

import type { Actor, Permission } from './permissions';

/**
 * One operation of the API. The server's routes, the OpenAPI document, the HTTP client and the
 * demo client are all derived from these declarations.
 */
export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /**
   * Every `:parameter` is a UUID. When `access` is a permission, the path begins with
   * `/<resource>/:id`, and that resource decides the workspace in which the permission is checked.
   */
  path: string;
  summary: string;
  /** `public` needs no session and `account` needs only a session. */
  access: 'public' | 'account' | Permission;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Replaces the default limit on the size of a JSON body. */
  maxBodyBytes?: number;
  /** Absent when the reply is 204. */
  response?: z.ZodType;
}

export type EndpointGroup = Record<string, Endpoint>;

type ParameterNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParameterNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

type PathParameters<E extends Endpoint> = [ParameterNames<E['path']>] extends [never]
  ? object
  : { params: Record<ParameterNames<E['path']>, string> };

/** What a caller passes. */
export type ClientRequest<E extends Endpoint> = PathParameters<E> &
  (E extends { query: z.ZodType } ? { query: z.input<E['query']> } : object) &
  (E extends { body: z.ZodType } ? { body: z.input<E['body']> } : object);

/** What a handler receives, after validation. */
export type ParsedRequest<E extends Endpoint> = PathParameters<E> &
  (E extends { query: z.ZodType } ? { query: z.output<E['query']> } : object) &
  (E extends { body: z.ZodType } ? { body: z.output<E['body']> } : object);

/** Who is calling, as far as the endpoint's `access` establishes it. */
export type Caller<E extends Endpoint> = E['access'] extends Permission
  ? { actor: Actor }
  : E['access'] extends 'account'
    ? { userId: string }
    : object;

export type EndpointResponse<E extends Endpoint> = E extends { response: z.ZodType }
  ? z.output<E['response']>
  : void;

export type ResourceClient<Group extends EndpointGroup> = {
  [Name in keyof Group]: (
    request: ClientRequest<Group[Name]>,
  ) => Promise<EndpointResponse<Group[Name]>>;
};
