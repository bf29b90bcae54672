import type { NewActivityEvent } from '../activity/schemas';
import type { Instant } from '../common/instants';
import type { Actor } from '../common/permissions';
import { unscheduleVersion } from '../versions/schedule';
import type { Transition, VersionState } from '../versions/transition';
import { isDue } from './attempts';

export function createPauseEvent(
  type: 'publishing_paused' | 'publishing_resumed',
  { workspaceId, userId }: Actor,
  now: Instant,
): NewActivityEvent {
  return {
    workspaceId,
    type,
    targetType: 'workspace',
    targetId: workspaceId,
    actorId: userId,
    details: {},
    createdAt: now,
  };
}

/** A job that may be live stays queued on resume, because only its next attempt can settle it. */
export function unscheduleIfOverdue(state: VersionState, actor: Actor, now: Instant): Transition {
  const { job } = state;
  return job && isDue(job, now) && !job.mayBeLive ? unscheduleVersion(state, actor, now) : state;
}
