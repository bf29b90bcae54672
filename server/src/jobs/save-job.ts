import type { Instant } from '@yonkoma/domain/common/instants';
import { type PublishJob, publishJobSchema } from '@yonkoma/domain/jobs/schemas';

import type { Database, Transaction } from '../database/database';
import { pickColumns, prepareQuery } from '../database/prepared';
import { enqueueTask } from '../worker/tasks';

export const PUBLISH_TASK_NAME = 'publish_due_jobs';

export const JOB_COLUMNS = publishJobSchema.keyof().options;

const queryJobByVersion = prepareQuery((database, { versionId }: { versionId: string }) =>
  database.selectFrom('publish_jobs').select(JOB_COLUMNS).where('versionId', '=', versionId),
);

/** Only `claimJob` starts a job running, so any other change of state ends its claim. */
const updateJob = prepareQuery((database, job: PublishJob) =>
  database
    .updateTable('publish_jobs')
    .set({ ...pickColumns(job, JOB_COLUMNS), claimId: null, workerId: null })
    .where('id', '=', job.id),
);

export async function findJobByVersion(
  database: Database,
  versionId: string,
): Promise<PublishJob | null> {
  const [job] = await queryJobByVersion(database, { versionId });
  return job ?? null;
}

/**
 * A queue entry only wakes the worker for a connection; the jobs table says what is due. Jobs of one
 * connection and instant therefore share an entry, and an entry that outlives its job is harmless.
 */
export function enqueuePublishing(
  database: Database,
  { workspaceId, connectionId }: Pick<PublishJob, 'workspaceId' | 'connectionId'>,
  runAt: Instant,
): Promise<void> {
  const key = `${PUBLISH_TASK_NAME}:${connectionId}:${runAt}`;
  return enqueueTask(database, PUBLISH_TASK_NAME, { workspaceId, connectionId }, { runAt, key });
}

/** Replaces a version's job. The caller holds the lock on the version. */
export async function saveJob(
  transaction: Transaction,
  previousJob: PublishJob | null,
  job: PublishJob | null,
): Promise<void> {
  if (job === previousJob) return;
  if (previousJob && previousJob.id !== job?.id) {
    await transaction.deleteFrom('publish_jobs').where('id', '=', previousJob.id).execute();
  }
  if (!job) return;
  if (previousJob?.id === job.id) await updateJob(transaction, job);
  else await transaction.insertInto('publish_jobs').values(job).execute();
  if (job.state === 'queued') await enqueuePublishing(transaction, job, job.runAt);
}
