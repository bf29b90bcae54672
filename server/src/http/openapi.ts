import swagger from '@fastify/swagger';
import type { Endpoint } from '@yonkoma/domain/common/endpoint';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { z } from 'zod';

declare module 'fastify' {
  interface FastifyContextConfig {
    endpoint?: Endpoint;
  }
}

const errorReplySchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.union([z.string(), z.number()])).optional(),
});

export function toJsonSchema(schema: z.ZodType, io: 'input' | 'output'): object {
  return z.toJSONSchema(schema, { target: 'openapi-3.0', io });
}

function describeEndpoint({ summary, access, query, body, response }: Endpoint): FastifySchema {
  const successReply = response
    ? { 200: toJsonSchema(response, 'output') }
    : { 204: { type: 'null' } };
  return {
    summary,
    description: `Access: ${access}.`,
    querystring: query && toJsonSchema(query, 'input'),
    body: body && toJsonSchema(body, 'input'),
    response: { ...successReply, default: toJsonSchema(errorReplySchema, 'output') },
  };
}

export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      info: { title: 'Yonkoma API', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform({ schema, url, route }) {
      const { endpoint, access } = route.config ?? {};
      const security = access === 'public' ? [] : [{ session: [] }];
      return { url, schema: { ...(endpoint ? describeEndpoint(endpoint) : schema), security } };
    },
  });
  app.get('/openapi.json', { config: { access: 'public' } }, () => app.swagger());
}
