import type { NewActivityEvent } from '../activity/schemas';
import type { Instant } from '../common/instants';
import type { Actor } from '../common/permissions';
import { isDue } from './attempts';
import type { PublishJob } from './schemas';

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
export function canUnscheduleOnResume(job: PublishJob | null, now: Instant): boolean {
  return job !== null && isDue(job, now) && !job.mayBeLive;
}
