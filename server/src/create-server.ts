import { DomainError } from '@yonkoma/domain/common/errors';
import { MAX_JSON_BODY_BYTES } from '@yonkoma/domain/common/limits';
import fastify, { type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';

import type { Dependencies } from './dependencies';
import { enforceAccess } from './http/access';
import { sendError } from './http/errors';
import { registerHealthRoute } from './http/health';
import { acceptEmptyJsonBody } from './http/json-body';
import { registerOpenApi } from './http/openapi';
import { registerRateLimit } from './http/rate-limit';
import { addSecurityHeaders } from './http/security-headers';
import { registerRoutes } from './routes';

const MAX_PATH_PARAMETER_LENGTH = 500;

/** Creates the API. Its plugins and routes load when it is made ready or starts to listen. */
export function createServer(dependencies: Dependencies): FastifyInstance {
  const logger: FastifyBaseLogger = dependencies.logger;
  const app = fastify({
    loggerInstance: logger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_JSON_BODY_BYTES,
    trustProxy: (_address, hopIndex) => hopIndex < dependencies.config.proxyCount,
    routerOptions: { maxParamLength: MAX_PATH_PARAMETER_LENGTH },
    frameworkErrors: sendError,
  });

  // The route's pattern is logged in place of the URL, which can hold a token.
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    request.log.info(
      { method, route: routeOptions.url, status: reply.statusCode, elapsedMs: reply.elapsedTime },
      'request completed',
    );
    done();
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request) => {
    throw new DomainError('not_found', `no route matches the request (method=${request.method})`);
  });
  acceptEmptyJsonBody(app);
  addSecurityHeaders(app);
  app.register(async (api) => {
    enforceAccess(api, dependencies);
    await registerOpenApi(api);
    await registerRateLimit(api, dependencies);
    registerHealthRoute(api, dependencies);
    await registerRoutes(api, dependencies);
  });
  return app;
}
