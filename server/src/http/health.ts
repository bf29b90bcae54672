import { getMillisecondsBetween, SECOND_MS } from '@yonkoma/domain/common/instants';
import type { FastifyInstance } from 'fastify';

import type { Dependencies } from '../dependencies';
import { findOldestOverdueTime } from '../jobs/repository';

type HealthDependencies = Pick<Dependencies, 'database' | 'clock'>;

/** How late the oldest due job of an unpaused workspace is, or null when none is due. */
async function getOldestOverdueSeconds({
  database,
  clock,
}: HealthDependencies): Promise<number | null> {
  const now = clock.now();
  const overdueTime = await findOldestOverdueTime(database, now);
  return overdueTime === null ? null : getMillisecondsBetween(overdueTime, now) / SECOND_MS;
}

export function registerHealthRoute(app: FastifyInstance, dependencies: HealthDependencies): void {
  app.get('/health', { config: { access: 'public' } }, async (request, reply) => {
    try {
      return { database: 'ok', oldestOverdueSeconds: await getOldestOverdueSeconds(dependencies) };
    } catch (error) {
      request.log.error({ err: error }, 'health check failed');
      return reply.code(503).send({ database: 'unreachable', oldestOverdueSeconds: null });
    }
  });
}
