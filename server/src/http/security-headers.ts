import type { FastifyInstance } from 'fastify';
import helmet, { strictTransportSecurity, xContentTypeOptions } from 'helmet';

/** An endpoint answers with JSON, so it goes without the headers that only govern a rendered page. */
export function addSecurityHeaders(app: FastifyInstance): void {
  // @fastify/helmet would build its middleware again for each request.
  const setPageHeaders = helmet();
  const requireHttps = strictTransportSecurity();
  const forbidSniffing = xContentTypeOptions();
  app.addHook('onRequest', ({ raw: request, routeOptions }, { raw: response }, done) => {
    if (routeOptions.config.endpoint) {
      requireHttps(request, response, () => forbidSniffing(request, response, () => done()));
    } else {
      setPageHeaders(request, response, () => done());
    }
  });
}
