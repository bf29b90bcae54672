import type { Instant } from '@yonkoma/domain/common/instants';
import { setLiveness } from '@yonkoma/domain/jobs/attempts';
import type { PublishJob } from '@yonkoma/domain/jobs/schemas';
import type { Updateable } from 'kysely';

import { pickColumns, prepareQuery } from '../database/prepared';
import type { Dependencies } from '../dependencies';
import type { Attempt, Checkpoint, SendPermit } from '../publishers/publisher';
import { type Claim, type ClaimKey, updateClaimedJob } from './claims';
import { IS_NOT_PAUSED } from './repository';
import { createSendPermit } from './send-permit';
import type { JobTables } from './tables';

const PROGRESS_WRITE_INTERVAL_MS = 500;

/** Runs a database operation in the workspace's share of the connection pool. */
export type LimitDatabaseUse = <Result>(operation: () => Promise<Result>) => Promise<Result>;

export class SendRefusedError extends Error {
  constructor(jobId: string) {
    super(`the workspace is paused or the claim has ended (jobId=${jobId})`);
    this.name = 'SendRefusedError';
  }
}

type Callbacks = Pick<
  Attempt,
  'saveCheckpoint' | 'beginSend' | 'recordAbsent' | 'recordPartSent' | 'reportProgress'
>;

export interface AttemptRecorder {
  callbacks: Callbacks;
  /** The job's `unsettledSince` once the publisher has thrown. */
  getUnsettledSince(isLastOutcomeUnknown: boolean): Instant | null;
  close(): void;
}

const PROGRESS_COLUMNS = ['state', 'progress'] as const;
const LIVENESS_COLUMNS = ['unsettledSince', 'isPartLive', 'mayBeLive'] as const;
const SEND_COLUMNS = [
  ...PROGRESS_COLUMNS,
  ...LIVENESS_COLUMNS,
  'lastSendAt',
  'pendingCheckpoint',
  'hasUnsentParts',
] as const;

/** Returns no row when the workspace is paused or the claim has ended. */
const storeSend = prepareQuery(
  (database, send: ClaimKey & Pick<JobTables['publish_jobs'], (typeof SEND_COLUMNS)[number]>) =>
    updateClaimedJob(database, send)
      .set(pickColumns(send, SEND_COLUMNS))
      .where(IS_NOT_PAUSED)
      .returning('id'),
);

/** Stores what a publisher reports, so that a crash at any point leaves enough to resume safely. */
export function createAttemptRecorder(
  { database, clock, logger }: Pick<Dependencies, 'database' | 'clock' | 'logger'>,
  claim: Claim,
  limitDatabaseUse: LimitDatabaseUse,
): AttemptRecorder {
  /** The job as it stands when the request in flight is left out. */
  let job = claim.job;
  let pendingSendAt: Instant | null = null;
  let progressTimer: NodeJS.Timeout | undefined;

  const getLiveness = (source: PublishJob) => pickColumns(source, LIVENESS_COLUMNS);

  async function writeJob(changes: Updateable<JobTables['publish_jobs']>): Promise<void> {
    await limitDatabaseUse(() => updateClaimedJob(database, claim).set(changes).execute());
  }

  async function recordSend(checkpointIfSent: Checkpoint | null): Promise<SendPermit> {
    // Created first, so that it never outlasts the send window that recovery counts from `sendAt`.
    const permit = createSendPermit(clock);
    const sendAt = clock.now();
    const rows = await storeSend(database, {
      ...setLiveness(job, { unsettledSince: job.unsettledSince ?? sendAt }),
      claimId: claim.claimId,
      lastSendAt: sendAt,
      pendingCheckpoint: checkpointIfSent,
      hasUnsentParts: checkpointIfSent !== null,
    });
    if (rows.length === 0) throw new SendRefusedError(job.id);
    pendingSendAt = sendAt;
    return permit;
  }

  function cancelProgressWrite(): void {
    clearTimeout(progressTimer);
    progressTimer = undefined;
  }

  function writeProgress(): void {
    cancelProgressWrite();
    writeJob(pickColumns(job, PROGRESS_COLUMNS)).catch((error: unknown) =>
      logger.warn({ err: error, jobId: job.id }, 'progress could not be stored'),
    );
  }

  return {
    callbacks: {
      saveCheckpoint: (checkpoint) => writeJob({ checkpoint }),

      beginSend(checkpointIfSent) {
        // The record of the send stores the progress too.
        cancelProgressWrite();
        pendingSendAt = null;
        return limitDatabaseUse(() => recordSend(checkpointIfSent ?? null));
      },

      async recordAbsent() {
        job = setLiveness(job, { unsettledSince: null });
        await writeJob(getLiveness(job));
      },

      async recordPartSent(checkpoint) {
        const settledJob = setLiveness(job, { unsettledSince: null, isPartLive: true });
        await writeJob({ ...getLiveness(settledJob), checkpoint });
        job = setLiveness(job, getLiveness(settledJob));
        pendingSendAt = null;
      },

      reportProgress(state, percent) {
        job = { ...job, state, progress: Math.round(percent) };
        progressTimer ??= setTimeout(writeProgress, PROGRESS_WRITE_INTERVAL_MS);
      },
    },
    getUnsettledSince: (isLastOutcomeUnknown) =>
      job.unsettledSince ?? (isLastOutcomeUnknown ? pendingSendAt : null),
    close: cancelProgressWrite,
  };
}
