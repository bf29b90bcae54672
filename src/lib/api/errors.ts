import { DomainError, type ErrorCode, errorStatuses } from '@yonkoma/domain/common/errors';
import { z } from 'zod';

/** No reply came from the API. The request may or may not have been applied. */
export class UnreachableError extends Error {
  constructor(message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'UnreachableError';
  }
}

export function isUnreachableError(error: unknown): error is UnreachableError {
  return error instanceof UnreachableError;
}

const errorBodySchema = z.object({
  code: z.enum(Object.keys(errorStatuses) as ErrorCode[]),
  message: z.string(),
  details: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});

/** A reverse proxy answers with these when the API behind it is down. */
const GATEWAY_STATUSES = [502, 503, 504];

/** Converts a reply whose status is not 2xx. */
export function createResponseError(status: number, body: unknown): DomainError | UnreachableError {
  const { data } = errorBodySchema.safeParse(body);
  if (data) return new DomainError(data.code, data.message, data.details);
  const message = `reply is not an API error (status=${status})`;
  if (GATEWAY_STATUSES.includes(status)) return new UnreachableError(message);
  return new DomainError(status === 413 ? 'payload_too_large' : 'internal_error', message);
}
