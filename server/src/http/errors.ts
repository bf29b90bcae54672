import { DomainError, type ErrorCode, errorStatuses } from '@yonkoma/domain/common/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { sendBody } from './lingering-close';

const CODE_BY_FRAMEWORK_STATUS: Record<number, ErrorCode> = {
  404: 'not_found',
  413: 'payload_too_large',
  415: 'unsupported_media_type',
  429: 'rate_limited',
};

export function toDomainError(
  error: FastifyError | DomainError,
  request: FastifyRequest,
): DomainError {
  if (error instanceof DomainError) return error;
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const limit = request.routeOptions.bodyLimit;
    return new DomainError('payload_too_large', `body must be at most ${limit} bytes`, { limit });
  }
  const status = error.statusCode ?? 500;
  if (status >= 500)
    return new DomainError('internal_error', 'the server failed to handle the request');
  return new DomainError(CODE_BY_FRAMEWORK_STATUS[status] ?? 'invalid_request', error.message);
}

export function sendError(
  error: FastifyError | DomainError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, details } = toDomainError(error, request);
  const status = errorStatuses[code];
  if (status >= 500) request.log.error({ err: error }, 'request failed');
  if (status === 413) {
    // The request's own log line is missing when the client closes the connection first.
    request.log.info({ route: request.routeOptions.url, details }, 'request body was refused');
  }
  reply.code(status).type('application/json; charset=utf-8');
  sendBody(reply, JSON.stringify({ code, message, details }));
}
