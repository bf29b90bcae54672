import { DomainError, type ErrorCode } from '../common/errors';
import type { Instant } from '../common/instants';
import { type Actor, hasPermission, requirePermission, type Role } from '../common/permissions';
import type { Connection } from '../connections/schemas';
import { requireValidVersion } from '../validation/validate-version';
import {
  createStatusError,
  createVersionEvent,
  type Transition,
  type ValidationContext,
  type VersionState,
} from '../versions/transition';
import { markPublished, requireJobIn, setLiveness } from './attempts';
import type { PublishJob } from './schemas';
import { getSendWindowEnd } from './send-window';

export type JobAction = 'mark_done' | 'retry' | 'reconnect' | 'confirm_posted' | 'post_again';

export type Requeue = typeof retryJob;

const RETRY_REFUSAL_CODES: ErrorCode[] = ['invalid_status', 'version_invalid', 'not_found'];

export type JobStatus = Pick<PublishJob, 'state' | 'error' | 'mayBeLive'>;

function isOutcomeUnknown({ state, error }: JobStatus): boolean {
  return state === 'failed' && error === 'outcome_unknown';
}

function mayHaveBeenPosted({ state, mayBeLive }: JobStatus): boolean {
  return state === 'failed' && mayBeLive;
}

/** True when the job's error alone would let a user believe that nothing was posted. */
export function mayBeLiveDespiteError(job: JobStatus): boolean {
  return mayHaveBeenPosted(job) && !isOutcomeUnknown(job);
}

/** What `role` can do with the job, the main action first. */
export function getJobActions(
  job: JobStatus,
  connectionStatus: Connection['status'],
  role: Role,
): JobAction[] {
  if (!hasPermission(role, 'edit')) return [];
  if (job.state === 'awaiting_manual') return ['mark_done'];
  if (job.state !== 'failed') return [];
  if (isOutcomeUnknown(job)) return ['confirm_posted', 'post_again'];
  const actions: JobAction[] = [];
  if (connectionStatus === 'active') actions.push('retry');
  else if (hasPermission(role, 'manage')) actions.push('reconnect');
  if (mayHaveBeenPosted(job)) actions.push('confirm_posted');
  return actions;
}

function requeueJob(
  { version, job }: VersionState & { job: PublishJob },
  actor: Actor,
  now: Instant,
): Transition {
  const lookUpAt = job.unsettledSince === null ? now : getSendWindowEnd(job.unsettledSince);
  const runAt = lookUpAt > now ? lookUpAt : now;
  return {
    version: { ...version, status: 'scheduled', scheduledAt: now },
    job: { ...job, state: 'queued', progress: 0, attempts: 0, runAt, error: null },
    event: createVersionEvent('publish_retried', version, actor.userId, now),
  };
}

/**
 * Runs a failed job again at once. An unsettled outcome stays, so the worker looks it up first, as
 * soon as its request can no longer be in flight.
 */
export function retryJob(
  state: VersionState,
  context: ValidationContext,
  actor: Actor,
  now: Instant,
): Transition {
  requirePermission(actor.role, 'edit');
  const job = requireJobIn(['failed'], 'retryJob', state);
  if (isOutcomeUnknown(job)) {
    throw new DomainError(
      'post_may_be_live',
      `the outcome must be confirmed or discarded before a retry (jobId=${job.id})`,
    );
  }
  requireValidVersion({ ...context, content: state.version, publishAt: now });
  return requeueJob({ ...state, job }, actor, now);
}

/** True when `retryJob` refused one job, which leaves the others of a batch to be retried. */
export function isRetryRefusal(error: unknown): boolean {
  return error instanceof DomainError && RETRY_REFUSAL_CODES.includes(error.code);
}

/** "Post again": the user found that the request with the unknown outcome posted nothing. */
export function repostJob(
  state: VersionState,
  context: ValidationContext,
  actor: Actor,
  now: Instant,
): Transition {
  requirePermission(actor.role, 'edit');
  const { version, job } = state;
  if (!job || !isOutcomeUnknown(job)) throw createStatusError('repostJob', version);
  requireValidVersion({ ...context, content: version, publishAt: now });
  return requeueJob({ version, job: setLiveness(job, { unsettledSince: null }) }, actor, now);
}

/**
 * "Mark done" and "I posted it" for a manual post, and "It was posted" for an unknown outcome. When
 * the confirmed message is not the post's last, the job is queued to send the rest.
 */
export function completeJob(
  { version, job }: VersionState,
  postUrl: string | null,
  actor: Actor,
  now: Instant,
): Transition {
  requirePermission(actor.role, 'edit');
  const isCompletable =
    job && (job.state === 'awaiting_manual' || isOutcomeUnknown(job) || mayHaveBeenPosted(job));
  if (!isCompletable) throw createStatusError('completeJob', version);
  if (job.unsettledSince !== null && job.hasUnsentParts) {
    const resumedJob = setLiveness(job, { unsettledSince: null, isPartLive: true });
    return requeueJob({ version, job: resumedJob }, actor, now);
  }
  return markPublished({ version, job }, { url: postUrl, externalId: null }, actor.userId, now);
}
