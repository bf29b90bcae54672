import type { ActivityType } from '@yonkoma/domain/activity/schemas';
import type { Instant } from '@yonkoma/domain/common/instants';
import type { Actor } from '@yonkoma/domain/common/permissions';
import type { Invite, Member } from '@yonkoma/domain/team/schemas';

import { recordEvent } from '../activity/record-event';
import type { Transaction } from '../database/database';

export function recordTeamEvent(
  transaction: Transaction,
  type: ActivityType,
  target: Member | Invite,
  actor: Actor,
  now: Instant,
): Promise<void> {
  const [targetId, targetName] =
    'userId' in target ? [target.userId, target.displayName] : [target.id, target.invitedEmail];
  return recordEvent(transaction, {
    workspaceId: actor.workspaceId,
    type,
    targetType: 'member',
    targetId,
    actorId: actor.userId,
    details: { targetName, role: target.role },
    createdAt: now,
  });
}
