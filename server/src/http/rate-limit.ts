import type { FastifyInstance } from 'fastify';

import type { Dependencies } from '../dependencies';

// SKELETON
export async function registerRateLimit(
  _app: FastifyInstance,
  _dependencies: Dependencies,
): Promise<void> {}
