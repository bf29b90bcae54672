import type { ActivityType, NewActivityEvent } from '../activity/schemas';
import type { Instant } from '../common/instants';
import { type Connection, getDestination } from './schemas';

export function createConnectionEvent(
  type: Extract<ActivityType, `connection_${string}`>,
  connection: Connection,
  actorId: string | null,
  now: Instant,
): NewActivityEvent {
  return {
    workspaceId: connection.workspaceId,
    type,
    targetType: 'connection',
    targetId: connection.id,
    actorId,
    details: { targetName: connection.displayName, destination: getDestination(connection) },
    createdAt: now,
  };
}
