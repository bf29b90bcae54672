import { setTimeout } from 'node:timers/promises';

import { DomainError } from '@yonkoma/domain/common/errors';
import { SECOND_MS } from '@yonkoma/domain/common/instants';
import type { AutomaticNetwork } from '@yonkoma/domain/connections/schemas';
import {
  failAttempt,
  failIfUncheckable,
  type Failure,
  interruptAttempt,
  type Receipt,
  releaseAttempt,
  setLiveness,
  succeedAttempt,
} from '@yonkoma/domain/jobs/attempts';

import { openPublishMedia } from '../assets/open-publish-media';
import { createCredentialStore, type CredentialStore } from '../connections/credential-store';
import type { Dependencies } from '../dependencies';
import { claimPost } from '../publishers/claim-post';
import { PublishError } from '../publishers/publish-error';
import {
  type AttemptRecorder,
  createAttemptRecorder,
  type LimitDatabaseUse,
  SendRefusedError,
} from './attempt-recorder';
import { type Claim, endClaim, updateClaimedJob } from './claims';
import { getIdempotencyKey } from './idempotency-key';

const RECEIPT_RETRY_INTERVAL_MS = SECOND_MS;
const MAX_RECEIPT_WRITE_COUNT = 300;

export interface AttemptContext {
  dependencies: Dependencies;
  claim: Claim;
  limitDatabaseUse: LimitDatabaseUse;
  /** Aborted when the worker can wait no longer to shut down. */
  signal: AbortSignal;
}

/** Outlasts a restart of the database, because Viber and Twitch cannot be asked a second time. */
async function storeReceipt(
  { dependencies, claim, signal }: AttemptContext,
  receipt: Receipt,
): Promise<void> {
  for (let writeCount = 1; ; writeCount += 1) {
    try {
      await updateClaimedJob(dependencies.database, claim).set({ receipt }).execute();
      return;
    } catch (error) {
      if (writeCount === MAX_RECEIPT_WRITE_COUNT) throw error;
      await setTimeout(RECEIPT_RETRY_INTERVAL_MS, undefined, { signal });
    }
  }
}

async function recordSuccess(context: AttemptContext, receipt: Receipt): Promise<void> {
  const { dependencies, claim, limitDatabaseUse } = context;
  const { database, clock, logger } = dependencies;
  try {
    await limitDatabaseUse(() =>
      endClaim(database, claim, (state) => succeedAttempt(state, receipt, clock.now())),
    );
  } catch (error) {
    logger.error({ err: error, jobId: claim.job.id }, 'post is live, and recovery will record it');
    await storeReceipt(context, receipt);
  }
}

async function classifyFailure(
  { dependencies, claim }: AttemptContext,
  credentials: CredentialStore,
  error: unknown,
): Promise<Failure> {
  if (error instanceof PublishError) {
    const { code, networkMessage, retryAt } = error;
    const isReplaced = error.recovery === 'reconnect' && !(await credentials.expireConnection());
    // A refusal of credentials that the owner has replaced meanwhile calls for a plain retry.
    return { code: isReplaced ? 'not_permitted' : code, networkMessage, retryAt };
  }
  // Within an attempt, only the preparation of media throws domain errors.
  if (error instanceof DomainError) {
    return { code: 'media_unavailable', networkMessage: null, retryAt: null };
  }
  dependencies.logger.error({ err: error, jobId: claim.job.id }, 'publish attempt threw');
  return { code: 'internal_error', networkMessage: null, retryAt: null };
}

async function recordFailure(
  context: AttemptContext,
  recorder: AttemptRecorder,
  credentials: CredentialStore,
  error: unknown,
): Promise<void> {
  const { dependencies, claim, limitDatabaseUse, signal } = context;
  const { database, clock } = dependencies;
  const isRefused = error instanceof SendRefusedError;
  const failure =
    isRefused || signal.aborted ? null : await classifyFailure(context, credentials, error);
  const unsettledSince = recorder.getUnsettledSince(
    !(error instanceof PublishError) || error.isOutcomeUnknown,
  );
  await limitDatabaseUse(() =>
    endClaim(database, claim, ({ version, job }) => {
      const state = { version, job: setLiveness(job, { unsettledSince }) };
      // A `PublishError` already says whether the outcome is unknown, with the network's message.
      const unknownOutcome =
        error instanceof PublishError
          ? null
          : failIfUncheckable(state, claim.connection.network, clock.now());
      if (unknownOutcome) return unknownOutcome;
      if (failure) return failAttempt(state, failure, clock.now());
      if (isRefused) return releaseAttempt(state);
      return interruptAttempt(state, job.lastSendAt, clock.now());
    }),
  );
}

/** Calls the network's publisher once and stores the outcome. */
export async function runAttempt(context: AttemptContext): Promise<void> {
  const { dependencies, claim, limitDatabaseUse, signal } = context;
  const { version, job, connection, checkpoint } = claim;
  const publisher = dependencies.publishers[connection.network as AutomaticNetwork];
  const credentials = createCredentialStore(dependencies, connection.id);
  const recorder = createAttemptRecorder(dependencies, claim, limitDatabaseUse);
  let receipt: Receipt;
  try {
    receipt = await publisher.publish(version, connection, {
      ...recorder.callbacks,
      idempotencyKey: getIdempotencyKey(version),
      unsettledSince: job.unsettledSince,
      checkpoint,
      credentials,
      claimPost: (postId) => claimPost(dependencies.database, connection, version.id, postId),
      media: await openPublishMedia(dependencies, version),
      signal,
    });
  } catch (error) {
    return await recordFailure(context, recorder, credentials, error);
  } finally {
    recorder.close();
  }
  await recordSuccess(context, receipt);
}
