import { DomainError } from '../common/errors';
import { getMillisecondsBetween, type Instant, MINUTE_MS } from '../common/instants';
import { type Actor, requirePermission } from '../common/permissions';
import { createJob } from '../jobs/create-job';
import type { PublishJob } from '../jobs/schemas';
import { requireValidVersion } from '../validation/validate-version';
import { isBeingSent, isCancellable } from './actions';
import {
  createStatusError,
  createVersionEvent,
  requireNotLive,
  type Transition,
  type ValidationContext,
  type VersionState,
} from './transition';

export const MIN_SCHEDULE_LEAD_MS = 5 * MINUTE_MS;

export function isSchedulableTime(scheduledAt: Instant, now: Instant): boolean {
  return getMillisecondsBetween(now, scheduledAt) >= MIN_SCHEDULE_LEAD_MS;
}

interface ScheduleInput extends ValidationContext {
  scheduledAt: Instant;
  /** The id of the job to create when the version has none. */
  newJobId: string;
}

/** Schedules an approved version, or moves a scheduled one. */
export function scheduleVersion(
  state: VersionState,
  { scheduledAt, newJobId, connection, assets }: ScheduleInput,
  actor: Actor,
  now: Instant,
): Transition {
  requirePermission(actor.role, 'edit');
  const { version, job } = state;
  const isMove = version.status === 'scheduled';
  if (!isMove && version.status !== 'approved') throw createStatusError('scheduling', version);
  requireNotLive(state);
  if (!isSchedulableTime(scheduledAt, now)) {
    throw new DomainError(
      'schedule_too_soon',
      `scheduledAt must be at least 5 minutes after now (scheduledAt=${scheduledAt}, now=${now})`,
    );
  }
  if (isMove && scheduledAt === version.scheduledAt) return state;
  requireValidVersion({ content: version, connection, assets, publishAt: scheduledAt });
  const eventType = isMove ? 'version_rescheduled' : 'version_scheduled';
  return {
    version: { ...version, status: 'scheduled', scheduledAt },
    job: createJob(job?.id ?? newJobId, version, scheduledAt),
    event: createVersionEvent(eventType, version, actor.userId, now, { scheduledAt }),
  };
}

export function unscheduleVersion(state: VersionState, actor: Actor, now: Instant): Transition {
  requirePermission(actor.role, 'edit');
  const { version, job } = state;
  requireNotBeingSent(job);
  if (!isCancellable(job)) throw createStatusError('unscheduling', version);
  requireNotLive(state);
  return {
    version: { ...version, status: 'approved', scheduledAt: null },
    job: null,
    event: createVersionEvent('version_unscheduled', version, actor.userId, now),
  };
}

export function requireNotBeingSent(job: Pick<PublishJob, 'versionId' | 'state'> | null): void {
  if (job && isBeingSent(job)) {
    throw new DomainError(
      'post_being_sent',
      `the version is being sent to its network (versionId=${job.versionId})`,
    );
  }
}
