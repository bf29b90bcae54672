import { getConnectionLabel } from '@yonkoma/domain/activity/connection-label';
import { addMilliseconds, type Instant, MINUTE_MS } from '@yonkoma/domain/common/instants';
import { getChannels } from '@yonkoma/domain/notifications/schemas';

import type { Transaction } from '../database/database';
import { enqueueTask, type Task } from '../worker/tasks';
import { deliverNotification } from './deliver';
import { createManualPostMessage } from './messages';
import { findRecipients } from './recipients';

const REMINDER_DELAY_MS = 30 * MINUTE_MS;

function markReminded(transaction: Transaction, jobId: string, now: Instant) {
  return transaction
    .updateTable('publish_jobs')
    .from(['versions', 'campaigns', 'connections'])
    .set({ remindedAt: now })
    .where('publish_jobs.id', '=', jobId)
    .where('state', '=', 'awaiting_manual')
    .where('remindedAt', 'is', null)
    .whereRef('versions.id', '=', 'publish_jobs.versionId')
    .whereRef('campaigns.id', '=', 'versions.campaignId')
    .whereRef('connections.id', '=', 'versions.connectionId')
    .returning(['publish_jobs.workspaceId', 'versionId', 'campaigns.name', 'displayName', 'preset'])
    .executeTakeFirst();
}

export const manualReminderTask: Task<{ jobId: string }> = {
  name: 'remind_of_manual_post',
  run: (dependencies, { jobId }) =>
    dependencies.database.transaction().execute(async (transaction) => {
      const post = await markReminded(transaction, jobId, dependencies.clock.now());
      if (!post) return;
      const { workspaceId, versionId, name, displayName, preset } = post;
      const connection = getConnectionLabel(displayName, preset);
      const target = { workspaceId, targetId: versionId, actorId: null, details: {} };
      for (const recipient of await findRecipients(transaction, 'manual_post_due', target)) {
        const channels = getChannels('manualPosts', recipient.preferenceChanges);
        await deliverNotification(transaction, dependencies, recipient, channels, (i18n) =>
          createManualPostMessage(i18n, { versionId, name, connection }, true),
        );
      }
    }),
};

export function enqueueManualReminder(
  transaction: Transaction,
  jobId: string,
  now: Instant,
): Promise<void> {
  const runAt = addMilliseconds(now, REMINDER_DELAY_MS);
  return enqueueTask(transaction, manualReminderTask.name, { jobId }, { runAt });
}
