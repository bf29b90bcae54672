import { z } from 'zod';

import type { Endpoint, ParsedRequest } from './endpoint';
import { DomainError } from './errors';
import { idInputSchema } from './schemas';

export interface RawRequest {
  params?: unknown;
  query?: unknown;
  body?: unknown;
}

const pathParametersSchema = z.record(z.string(), idInputSchema);

/** Validates `value`, or throws `invalid_request` naming the first invalid field and its limit. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const field = issue?.path.join('.') || 'request';
  const limit = issue?.code === 'too_big' ? { limit: Number(issue.maximum) } : undefined;
  throw new DomainError('invalid_request', `${field}: ${issue?.message}`, { field, ...limit });
}

export function parseRequest<E extends Endpoint>(
  endpoint: E,
  request: RawRequest,
): ParsedRequest<E> {
  const params = pathParametersSchema.safeParse({ ...(request.params as object) });
  if (!params.success) throw new DomainError('not_found', 'path parameters must be UUIDs');
  const parsedRequest: RawRequest = {
    params: params.data,
    query: endpoint.query && parseInput(endpoint.query, request.query ?? {}),
    body: endpoint.body && parseInput(endpoint.body, request.body ?? {}),
  };
  return parsedRequest as ParsedRequest<E>;
}
