import type { FastifyInstance } from 'fastify';

import type { Dependencies } from '../dependencies';

export function registerNotificationRoutes(
  _app: FastifyInstance,
  _dependencies: Dependencies,
): void {}
