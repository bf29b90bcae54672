import type { FastifyInstance } from 'fastify';

import type { Dependencies } from '../dependencies';

export function registerVersionRoutes(_app: FastifyInstance, _dependencies: Dependencies): void {}
