import type { PublishJob } from '@yonkoma/domain/jobs/schemas';

import type { Database, Transaction } from '../database/database';

// SKELETON
export async function findJobByVersion(
  database: Database,
  versionId: string,
): Promise<PublishJob | null> {
  return (
    (await database
      .selectFrom('publish_jobs')
      .selectAll()
      .where('versionId', '=', versionId)
      .executeTakeFirst()) ?? null
  );
}

// SKELETON: also enqueue, move or cancel the worker's task.
export async function saveJob(
  transaction: Transaction,
  previousJob: PublishJob | null,
  job: PublishJob | null,
): Promise<void> {
  if (previousJob)
    await transaction.deleteFrom('publish_jobs').where('id', '=', previousJob.id).execute();
  if (job) await transaction.insertInto('publish_jobs').values(job).execute();
}
