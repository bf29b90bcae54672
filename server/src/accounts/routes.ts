import type { FastifyInstance } from 'fastify';

import type { Dependencies } from '../dependencies';

export function registerAccountRoutes(_app: FastifyInstance, _dependencies: Dependencies): void {}
