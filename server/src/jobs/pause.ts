import type { Instant } from '@yonkoma/domain/common/instants';
import type { Actor } from '@yonkoma/domain/common/permissions';
import { createPauseEvent, unscheduleIfOverdue } from '@yonkoma/domain/jobs/pause';
import type { OverdueAction } from '@yonkoma/domain/jobs/schemas';

import { recordEvent } from '../activity/record-event';
import type { Transaction } from '../database/database';
import { applyTransition } from '../versions/repository';
import { selectDueJobs } from './repository';
import { enqueueOverdueJobs } from './tasks';

/** Returns false when the workspace was already in the requested state. */
async function setPauseTime(
  transaction: Transaction,
  workspaceId: string,
  pausedAt: Instant | null,
): Promise<boolean> {
  const { numUpdatedRows } = await transaction
    .updateTable('workspaces')
    .set({ pausedAt })
    .where('id', '=', workspaceId)
    .where('deletedAt', 'is', null)
    .where('pausedAt', pausedAt === null ? 'is not' : 'is', null)
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export async function pausePublishing(
  transaction: Transaction,
  actor: Actor,
  now: Instant,
): Promise<void> {
  if (!(await setPauseTime(transaction, actor.workspaceId, now))) return;
  await recordEvent(transaction, createPauseEvent('publishing_paused', actor, now));
}

export async function resumePublishing(
  transaction: Transaction,
  overdueAction: OverdueAction,
  actor: Actor,
  now: Instant,
): Promise<void> {
  if (!(await setPauseTime(transaction, actor.workspaceId, null))) return;
  await recordEvent(transaction, createPauseEvent('publishing_resumed', actor, now));
  if (overdueAction === 'unschedule') {
    const overdueJobs = await selectDueJobs(transaction, now)
      .select('versionId')
      .where('workspaceId', '=', actor.workspaceId)
      .orderBy('versionId')
      .execute();
    for (const { versionId } of overdueJobs) {
      await applyTransition(transaction, versionId, (state) =>
        unscheduleIfOverdue(state, actor, now),
      );
    }
  }
  await enqueueOverdueJobs(transaction, now, actor.workspaceId);
}
