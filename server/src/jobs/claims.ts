import type { Instant } from '@yonkoma/domain/common/instants';
import type { Connection } from '@yonkoma/domain/connections/schemas';
import { isDue, isRunning, startJob } from '@yonkoma/domain/jobs/attempts';
import type { PublishJob } from '@yonkoma/domain/jobs/schemas';
import type { Version } from '@yonkoma/domain/versions/schemas';
import type { Transition } from '@yonkoma/domain/versions/transition';
import { sql } from 'kysely';

import type { Database } from '../database/database';
import { pickColumns, prepareQuery } from '../database/prepared';
import { enqueueManualReminder } from '../notifications/manual-reminder';
import type { Checkpoint } from '../publishers/publisher';
import { lockVersion, saveTransition } from '../versions/repository';
import { selectRunnableJobs } from './repository';
import { findJobByVersion, JOB_COLUMNS } from './save-job';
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
  job: PublishJob & Pick<JobTables['publish_jobs'], 'lastSendAt' | 'receipt'>;
}

interface DueJob {
  versionId: string;
  connection: Connection;
}

interface Claimant {
  claimId: string;
  workerId: string;
}

const queryNextDueJob = prepareQuery(
  (database, { connectionId, now }: { connectionId: string; now: Instant }) =>
    selectRunnableJobs(database, now)
      .innerJoin('connections', 'connections.id', 'publish_jobs.connectionId')
      .selectAll('connections')
      .select('versionId')
      .where('connectionId', '=', connectionId)
      .orderBy('runAt')
      .orderBy('publish_jobs.id')
      .limit(sql.lit(1)),
);

const storeClaim = prepareQuery((database, job: PublishJob & Claimant) =>
  database
    .updateTable('publish_jobs')
    .set({ ...pickColumns(job, [...JOB_COLUMNS, 'claimId', 'workerId']), lastSendAt: null })
    .where('id', '=', job.id)
    .returning('checkpoint'),
);

const queryLockedJob = prepareQuery((database, { versionId, claimId }: ClaimKey) =>
  database
    .selectFrom('publish_jobs')
    .select([...JOB_COLUMNS, 'lastSendAt', 'receipt'])
    .where('versionId', '=', versionId)
    .where('claimId', '=', claimId)
    .forNoKeyUpdate(),
);

export async function findNextDueJob(
  database: Database,
  connectionId: string,
  now: Instant,
): Promise<DueJob | null> {
  const [row] = await queryNextDueJob(database, { connectionId, now });
  if (!row) return null;
  const { versionId, ...connection } = row;
  return { versionId, connection };
}

/** Starts the job. Resolves to null when it is gone, is no longer due or has nothing to send. */
export function claimJob(
  database: Database,
  { versionId, connection }: DueJob,
  claimant: Claimant,
  now: Instant,
): Promise<Claim | null> {
  return database.transaction().execute(async (transaction) => {
    const lockedVersion = await lockVersion(transaction, versionId);
    const queuedJob = await findJobByVersion(transaction, versionId);
    if (!lockedVersion || !queuedJob || !isDue(queuedJob, now)) return null;
    const state = { version: lockedVersion, job: queuedJob };
    const transition = startJob(state, connection, now);
    const { version, job } = transition;
    if (!job || !isRunning(job)) {
      await saveTransition(transaction, state, transition);
      if (job?.state === 'awaiting_manual') await enqueueManualReminder(transaction, job.id, now);
      return null;
    }
    await saveTransition(transaction, state, { version, job: state.job });
    const [row] = await storeClaim(transaction, { ...job, ...claimant });
    const { claimId } = claimant;
    return { versionId, claimId, version, job, connection, checkpoint: row?.checkpoint ?? {} };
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
    const version = await lockVersion(transaction, versionId);
    // A running attempt writes to its job without the version's lock, so the job is locked too.
    const [job] = await queryLockedJob(transaction, { versionId, claimId });
    if (!version || !job) return;
    await saveTransition(transaction, { version, job }, getTransition({ version, job }));
  });
}
