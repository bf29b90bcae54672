import type { Connection } from '@yonkoma/domain/connections/schemas';
import { sql } from 'kysely';

import type { Database } from '../database/database';

/**
 * Assigns the network's post `postId` to the job of `versionId`. Returns false when it belongs to
 * another job on the same account, in any workspace: two versions can have identical content.
 */
export function claimPost(
  database: Database,
  { network, serverUrl, externalId }: Connection,
  versionId: string,
  postId: string,
): Promise<boolean> {
  return database.transaction().execute(async (transaction) => {
    // Serializes look-ups that find the same post at the same time.
    await sql`select pg_advisory_xact_lock(hashtextextended(${postId}, 0))`.execute(transaction);
    const otherJob = await transaction
      .selectFrom('connections')
      .innerJoin('publish_jobs', (join) =>
        join
          .onRef('publish_jobs.workspaceId', '=', 'connections.workspaceId')
          .onRef('publish_jobs.connectionId', '=', 'connections.id'),
      )
      .select('publish_jobs.id')
      .where('connections.network', '=', network)
      .where('connections.serverUrl', '=', serverUrl)
      .where('connections.externalId', '=', externalId)
      .where('publish_jobs.versionId', '<>', versionId)
      .where(
        sql<boolean>`${postId} in (publish_jobs."externalId", receipt ->> 'externalId', checkpoint ->> 'postId')`,
      )
      .limit(1)
      .executeTakeFirst();
    if (otherJob) return false;
    await transaction
      .updateTable('publish_jobs')
      .set({ checkpoint: sql`coalesce(checkpoint, '{}') || ${JSON.stringify({ postId })}::jsonb` })
      .where('versionId', '=', versionId)
      .execute();
    return true;
  });
}
