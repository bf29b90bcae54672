import { hasErrorCode } from '@yonkoma/domain/common/errors';
import type { Instant } from '@yonkoma/domain/common/instants';
import type { Connection } from '@yonkoma/domain/connections/schemas';
import { isDue, isRunning, startJob } from '@yonkoma/domain/jobs/attempts';
import type { PublishJob } from '@yonkoma/domain/jobs/schemas';
import type { Version } from '@yonkoma/domain/versions/schemas';
import type { Transition } from '@yonkoma/domain/versions/transition';

import type { Database, Transaction } from '../database/database';
import { enqueueManualReminder } from '../notifications/manual-reminder';
import type { Checkpoint } from '../publishers/publisher';
import { lockVersionState, saveTransition } from '../versions/repository';
import { selectRunnableJobs } from './repository';
import type { JobTables } from './tables';

/** The right to run one attempt. It ends when the attempt does, or when recovery takes it away. */
export interface ClaimKey {
  versionId: string;
  claimId: string;
}

export interface Claim extends ClaimKey {
  version: Version;
  job: PublishJob;
  connection: Connection;
  checkpoint: Checkpoint;
}

export interface ClaimedState {
  version: Version;
  job: JobTables['publish_jobs'];
}

interface DueJob {
  versionId: string;
  connection: Connection;
}

export async function findNextDueJob(
  database: Database,
  connectionId: string,
  now: Instant,
): Promise<DueJob | null> {
  const row = await selectRunnableJobs(database, now)
    .innerJoin('connections', 'connections.id', 'publish_jobs.connectionId')
    .selectAll('connections')
    .select('versionId')
    .where('connectionId', '=', connectionId)
    .orderBy('runAt')
    .orderBy('publish_jobs.id')
    .limit(1)
    .executeTakeFirst();
  if (!row) return null;
  const { versionId, ...connection } = row;
  return { versionId, connection };
}

/** Resolves to null when the version was deleted before the lock was granted. */
async function transactUnlessDeleted<Result>(
  database: Database,
  action: (transaction: Transaction) => Promise<Result>,
): Promise<Result | null> {
  try {
    return await database.transaction().execute(action);
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return null;
    throw error;
  }
}

/** Starts the job. Resolves to null when it is no longer due or has nothing to send. */
export function claimJob(
  database: Database,
  { versionId, connection }: DueJob,
  claimant: { claimId: string; workerId: string },
  now: Instant,
): Promise<Claim | null> {
  return transactUnlessDeleted(database, async (transaction) => {
    const state = await lockVersionState(transaction, versionId);
    if (!state.job || !isDue(state.job, now)) return null;
    const transition = startJob(state, connection, now);
    const { version, job } = transition;
    if (!job || !isRunning(job)) {
      await saveTransition(transaction, state, transition);
      if (job?.state === 'awaiting_manual') await enqueueManualReminder(transaction, job.id, now);
      return null;
    }
    await saveTransition(transaction, state, { version, job: state.job });
    const { checkpoint } = await transaction
      .updateTable('publish_jobs')
      .set({ ...job, ...claimant, lastSendAt: null })
      .where('id', '=', job.id)
      .returning('checkpoint')
      .executeTakeFirstOrThrow();
    const { claimId } = claimant;
    return { versionId, claimId, version, job, connection, checkpoint: checkpoint ?? {} };
  });
}

export function updateClaimedJob(database: Database, { versionId, claimId }: ClaimKey) {
  return database
    .updateTable('publish_jobs')
    .where('versionId', '=', versionId)
    .where('claimId', '=', claimId);
}

/** Stores the attempt's outcome, unless the claim has already ended. */
export async function endClaim(
  database: Database,
  { versionId, claimId }: ClaimKey,
  getTransition: (state: ClaimedState) => Transition,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const version = await transaction
      .selectFrom('versions')
      .selectAll()
      .where('id', '=', versionId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    // A running attempt writes to its job without the version's lock, so the job is locked too.
    const job = await transaction
      .selectFrom('publish_jobs')
      .selectAll()
      .where('versionId', '=', versionId)
      .where('claimId', '=', claimId)
      .forNoKeyUpdate()
      .executeTakeFirst();
    if (!version || !job) return;
    await saveTransition(transaction, { version, job }, getTransition({ version, job }));
  });
}
