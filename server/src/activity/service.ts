import { getHandledFields, requireFailure } from '@yonkoma/domain/activity/lifecycle';
import type { ActivityItem } from '@yonkoma/domain/activity/schemas';
import type { Actor } from '@yonkoma/domain/common/permissions';

import type { Database } from '../database/database';
import { getActivityItem, IS_UNHANDLED_FAILURE } from './repository';

/** A failure that is already handled keeps its first handler. */
export async function handleFailure(
  database: Database,
  id: string,
  actor: Actor,
): Promise<ActivityItem> {
  await database
    .updateTable('activity_events')
    .set(getHandledFields(actor.userId))
    .where('id', '=', id)
    .where(IS_UNHANDLED_FAILURE)
    .execute();
  const item = await getActivityItem(database, id);
  requireFailure(item);
  return item;
}
