import { getNextReadAt } from '@yonkoma/domain/results/read-schedule';
import { mergeMetrics } from '@yonkoma/domain/results/summarize';
import type { NotNull } from 'kysely';

import { createCredentialStore } from '../connections/credential-store';
import type { Database } from '../database/database';
import type { Dependencies } from '../dependencies';
import { PublishError } from '../publishers/publish-error';
import { postponeReads, setNextRead } from './metric-reads';

export interface ReadMetricsPayload {
  connectionId: string;
  versionIds: string[];
}

function listPosts(database: Database, versionIds: string[]) {
  return database
    .selectFrom('versions')
    .innerJoin('publish_jobs', 'publish_jobs.versionId', 'versions.id')
    .select(['versions.id', 'versions.metrics', 'versions.publishedAt', 'publish_jobs.externalId'])
    .where('versions.id', 'in', versionIds)
    .$narrowType<{ publishedAt: NotNull; externalId: NotNull }>()
    .execute();
}

/**
 * Reads the posts one at a time. A failed read changes no number and never expires the connection,
 * since a credential that cannot read statistics may still be able to post.
 */
export async function readMetrics(
  dependencies: Dependencies,
  { connectionId, versionIds }: ReadMetricsPayload,
): Promise<void> {
  const { database, clock, logger, metricsReaders } = dependencies;
  const connection = await database
    .selectFrom('connections')
    .selectAll()
    .where('id', '=', connectionId)
    .executeTakeFirst();
  const reader =
    connection && connection.network !== 'manual' && metricsReaders[connection.network];
  if (!connection || !reader) return;
  const credentials = createCredentialStore(dependencies, connectionId);

  for (const post of await listPosts(database, versionIds)) {
    try {
      const metrics = await reader.readMetrics(post, connection, credentials);
      const now = clock.now();
      if (metrics) {
        await database
          .updateTable('versions')
          .set({ metrics: mergeMetrics(post.metrics, metrics), metricsReadAt: now })
          .where('id', '=', post.id)
          .execute();
      }
      await setNextRead(database, post.id, metrics ? getNextReadAt(post.publishedAt, now) : null);
    } catch (error) {
      if (!(error instanceof PublishError)) throw error;
      logger.warn({ versionId: post.id, code: error.code }, 'metrics read failed');
      if (error.retryAt) await postponeReads(database, connectionId, error.retryAt);
      if (!isPostRefusal(error)) return;
    }
  }
}

/** True when the failure concerns one post, so that the connection's other reads can go on. */
function isPostRefusal({ status, recovery }: PublishError): boolean {
  return recovery === 'retry' && status !== null && status < 500 && status !== 429;
}
