import type { NewActivityEvent } from '../activity/schemas';
import type { Instant } from '../common/instants';
import type { Actor } from '../common/permissions';
import type { Connection } from '../connections/schemas';

export function createSlotsEvent(
  connection: Pick<Connection, 'id' | 'displayName'>,
  actor: Actor,
  now: Instant,
): NewActivityEvent {
  return {
    workspaceId: actor.workspaceId,
    type: 'slots_updated',
    targetType: 'connection',
    targetId: connection.id,
    actorId: actor.userId,
    details: { targetName: connection.displayName },
    createdAt: now,
  };
}
