import { requireFound } from '@yonkoma/domain/common/errors';
import type { Instant } from '@yonkoma/domain/common/instants';
import type { Actor } from '@yonkoma/domain/common/permissions';
import type { PublishJob } from '@yonkoma/domain/jobs/schemas';
import * as userActions from '@yonkoma/domain/jobs/user-actions';
import type { Transition, VersionState } from '@yonkoma/domain/versions/transition';

import type { Database, Transaction } from '../database/database';
import { applyTransition, loadValidationContext } from '../versions/repository';

async function applyJobTransition(
  transaction: Transaction,
  id: string,
  getTransition: (state: VersionState) => Transition | Promise<Transition>,
): Promise<PublishJob> {
  const row = await transaction
    .selectFrom('publish_jobs')
    .select('versionId')
    .where('id', '=', id)
    .executeTakeFirst();
  const { job } = await applyTransition(
    transaction,
    requireFound(row, 'job').versionId,
    getTransition,
  );
  return requireFound(job, 'job');
}

/** `requeue` is the domain's `retryJob` or `repostJob`. */
export function requeueJob(
  transaction: Transaction,
  id: string,
  requeue: userActions.Requeue,
  actor: Actor,
  now: Instant,
): Promise<PublishJob> {
  return applyJobTransition(transaction, id, async (state) =>
    requeue(state, await loadValidationContext(transaction, state.version), actor, now),
  );
}

export async function completeJob(
  transaction: Transaction,
  id: string,
  postUrl: string | null,
  actor: Actor,
  now: Instant,
): Promise<PublishJob> {
  const job = await applyJobTransition(transaction, id, (state) =>
    userActions.completeJob(state, postUrl, actor, now),
  );
  if (job.state === 'queued') {
    // The user confirmed one message of several, so the publisher resumes after it.
    await transaction
      .updateTable('publish_jobs')
      .set((builder) => ({ checkpoint: builder.ref('pendingCheckpoint') }))
      .where('id', '=', id)
      .execute();
  }
  return job;
}

/** Returns how many jobs were queued again. One that changed or is no longer valid stays as it is. */
export async function retryAfterReconnect(
  database: Database,
  connectionId: string,
  actor: Actor,
  now: Instant,
): Promise<number> {
  const jobs = await database
    .selectFrom('publish_jobs')
    .select('id')
    .where('workspaceId', '=', actor.workspaceId)
    .where('connectionId', '=', connectionId)
    .where('state', '=', 'failed')
    .where('error', '=', 'reconnect_required')
    .orderBy('runAt')
    .execute();
  let retriedCount = 0;
  for (const { id } of jobs) {
    try {
      await database
        .transaction()
        .execute((transaction) => requeueJob(transaction, id, userActions.retryJob, actor, now));
      retriedCount += 1;
    } catch (error) {
      if (!userActions.isRetryRefusal(error)) throw error;
    }
  }
  return retriedCount;
}
