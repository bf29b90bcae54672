import { randomUUID } from 'node:crypto';

import { createEvent, getHandledFields } from '@yonkoma/domain/activity/lifecycle';
import {
  type ActivityEvent,
  activityEventSchema,
  type NewActivityEvent,
} from '@yonkoma/domain/activity/schemas';
import { sql } from 'kysely';

import type { Transaction } from '../database/database';
import { pickColumns, prepareQuery } from '../database/prepared';
import { isNotifiedEventType, NOTIFY_TASK_NAME } from '../notifications/topics';
import { enqueueTask } from '../worker/tasks';
import { IS_UNHANDLED_FAILURE } from './repository';

function selectDetails({ targetType, targetId, details }: NewActivityEvent) {
  return sql<NewActivityEvent['details']>`coalesce((
    select jsonb_build_object(
      'targetName', campaigns.name,
      'connectionName', connections."displayName",
      'destination', coalesce(connections.preset, connections.network)
    )
    from versions
    join campaigns on campaigns.id = versions."campaignId"
    join connections on connections.id = versions."connectionId"
    where ${targetType} = 'version' and versions.id = ${targetId}
  ), '{}') || ${details}::jsonb`;
}

const insertEvent = prepareQuery((database, event: ActivityEvent) =>
  database.insertInto('activity_events').values({
    ...pickColumns(event, activityEventSchema.keyof().options),
    details: selectDetails(event),
  }),
);

const handleFailures = prepareQuery((database, { workspaceId, actorId, targetId }: ActivityEvent) =>
  database
    .updateTable('activity_events')
    .set(getHandledFields(actorId))
    .where('workspaceId', '=', workspaceId)
    .where('targetId', '=', targetId)
    .where(IS_UNHANDLED_FAILURE),
);

/**
 * Stores the event and enqueues the notifications that it causes. An event about a version takes
 * its names from that version, so record a deletion before the delete.
 */
export async function recordEvent(
  transaction: Transaction,
  newEvent: NewActivityEvent,
): Promise<void> {
  const event = createEvent(randomUUID(), newEvent);
  await insertEvent(transaction, event);
  if (event.type === 'version_published') await handleFailures(transaction, event);
  if (isNotifiedEventType(event.type)) {
    const runAt = event.createdAt;
    await enqueueTask(transaction, NOTIFY_TASK_NAME, { eventId: event.id }, { runAt });
  }
}
