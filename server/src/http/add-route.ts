import type {
  Caller,
  Endpoint,
  EndpointResponse,
  ParsedRequest,
} from '@yonkoma/domain/common/endpoint';
import { parseRequest } from '@yonkoma/domain/common/parse-request';
import type { FastifyContextConfig, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import { toJsonSchema } from './openapi';

type Handler<E extends Endpoint> = (
  input: ParsedRequest<E> & Caller<E>,
  request: FastifyRequest,
) => Promise<EndpointResponse<E>>;

/** Serves `endpoint`. The reply holds only the fields that the endpoint's response declares. */
export function addRoute<E extends Endpoint>(
  app: FastifyInstance,
  endpoint: E,
  handler: Handler<E>,
  config?: FastifyContextConfig,
): void {
  app.route({
    method: endpoint.method,
    url: endpoint.path,
    bodyLimit: endpoint.maxBodyBytes,
    config: { ...config, access: endpoint.access, endpoint },
    schema: endpoint.response && { response: { 200: toJsonSchema(endpoint.response, 'output') } },
    async handler(request, reply: FastifyReply) {
      const caller = { actor: request.actor, userId: request.session?.userId } as Caller<E>;
      const response = await handler(
        Object.assign(parseRequest(endpoint, request), caller),
        request,
      );
      return endpoint.response ? response : reply.code(204).send();
    },
  });
}
