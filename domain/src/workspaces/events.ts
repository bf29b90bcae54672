import type { ActivityType, NewActivityEvent } from '../activity/schemas';
import type { Instant } from '../common/instants';
import type { Workspace } from './schemas';

export function createWorkspaceEvent(
  type: ActivityType,
  workspace: Pick<Workspace, 'id' | 'name'>,
  actorId: string,
  now: Instant,
): NewActivityEvent {
  return {
    workspaceId: workspace.id,
    type,
    targetType: 'workspace',
    targetId: workspace.id,
    actorId,
    details: { targetName: workspace.name },
    createdAt: now,
  };
}
