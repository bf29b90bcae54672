import type { FastifyInstance } from 'fastify';

import type { Dependencies } from '../dependencies';

export function registerCommentRoutes(_app: FastifyInstance, _dependencies: Dependencies): void {}
