import type { ActivityEvent } from '@yonkoma/domain/activity/schemas';
import { getChannels } from '@yonkoma/domain/notifications/schemas';

import { getActivityItem } from '../activity/repository';
import type { Database } from '../database/database';
import type { Task } from '../worker/tasks';
import { deliverNotification } from './deliver';
import { createEventMessage } from './messages';
import { findRecipients } from './recipients';
import { getTopic, isNotifiedEventType, NOTIFY_TASK_NAME } from './topics';

/** The event's comment, or the note of its decision. */
async function findQuote(
  database: Database,
  { details }: ActivityEvent,
): Promise<string | undefined> {
  if (!details.commentId) return details.note;
  const comment = await database
    .selectFrom('comments')
    .select('body')
    .where('id', '=', details.commentId)
    .executeTakeFirst();
  return comment?.body;
}

export const notifyOfEventTask: Task<{ eventId: string }> = {
  name: NOTIFY_TASK_NAME,
  run: (dependencies, { eventId }) =>
    dependencies.database.transaction().execute(async (transaction) => {
      const claimed = await transaction
        .updateTable('activity_events')
        .set({ notifiedAt: dependencies.clock.now() })
        .where('id', '=', eventId)
        .where('notifiedAt', 'is', null)
        .returning('type')
        .executeTakeFirst();
      const type = claimed?.type;
      if (!type || !isNotifiedEventType(type)) return;
      const event = await getActivityItem(transaction, eventId);
      const quote = await findQuote(transaction, event);
      for (const recipient of await findRecipients(transaction, type, event)) {
        const channels = getChannels(getTopic(type), recipient.preferenceChanges);
        await deliverNotification(transaction, dependencies, recipient, channels, (i18n) =>
          createEventMessage(i18n, type, { event, timeZone: recipient.timeZone, quote }),
        );
      }
    }),
};
