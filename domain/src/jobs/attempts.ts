import type { Instant } from '../common/instants';
import type { Connection } from '../connections/schemas';
import {
  createStatusError,
  createVersionEvent,
  type Transition,
  type VersionState,
} from '../versions/transition';
import { getRetryTime, MAX_RETRY_COUNT } from './retry-schedule';
import type { FailedAttempt, JobState, PublishJob } from './schemas';
import { getSendWindowEnd } from './send-window';

const MAX_LOGGED_ATTEMPT_COUNT = 20;

const RUNNING_STATES: JobState[] = ['uploading', 'posting'];

/** These have no idempotency key and cannot list their posts. */
export const UNCHECKABLE_NETWORKS: Connection['network'][] = ['viber', 'twitch_chat'];

export type Failure = Omit<FailedAttempt, 'at'> & {
  /** The time before which the network asked not to be called again. */
  retryAt: Instant | null;
};

export interface Receipt {
  url: string | null;
  externalId: string | null;
}

export function isRunning(job: Pick<PublishJob, 'state'>): boolean {
  return RUNNING_STATES.includes(job.state);
}

export function isDue(job: PublishJob, now: Instant): boolean {
  return job.state === 'queued' && job.runAt <= now;
}

export function requireJobIn(
  states: JobState[],
  action: string,
  { version, job }: VersionState,
): PublishJob {
  if (!job || !states.includes(job.state)) throw createStatusError(action, version);
  return job;
}

function requireDueJob(action: string, { version, job }: VersionState, now: Instant): PublishJob {
  const isScheduled = version.status === 'scheduled' || version.status === 'publishing';
  if (!job || !isScheduled || !isDue(job, now)) throw createStatusError(action, version);
  return job;
}

/** The only way to change `unsettledSince` or `isPartLive`, which together decide `mayBeLive`. */
export function setLiveness(
  job: PublishJob,
  changes: Partial<Pick<PublishJob, 'unsettledSince' | 'isPartLive'>>,
): PublishJob {
  const nextJob = { ...job, ...changes };
  return { ...nextJob, mayBeLive: nextJob.unsettledSince !== null || nextJob.isPartLive };
}

function startAttempt(state: VersionState, now: Instant): Transition {
  const job = requireDueJob('startAttempt', state, now);
  const hasMedia = state.version.assetIds.length > 0;
  return {
    version: { ...state.version, status: 'publishing' },
    job: {
      ...job,
      state: hasMedia ? 'uploading' : 'posting',
      progress: 0,
      attempts: job.attempts + 1,
    },
  };
}

function awaitManualPost(state: VersionState, now: Instant): Transition {
  const job = requireDueJob('awaitManualPost', state, now);
  return {
    version: { ...state.version, status: 'publishing' },
    job: { ...job, state: 'awaiting_manual' },
    event: createVersionEvent('manual_post_due', state.version, null, now),
  };
}

export function markPublished(
  { version, job }: VersionState & { job: PublishJob },
  { url, externalId }: Receipt,
  actorId: string | null,
  now: Instant,
): Transition {
  return {
    version: { ...version, status: 'published', publishedAt: now, publishedUrl: url },
    job: {
      ...setLiveness(job, { unsettledSince: null, isPartLive: false }),
      state: 'done',
      progress: 100,
      runAt: now,
      error: null,
      externalId,
    },
    event: createVersionEvent('version_published', version, actorId, now),
  };
}

export function succeedAttempt(state: VersionState, receipt: Receipt, now: Instant): Transition {
  const job = requireJobIn(RUNNING_STATES, 'succeedAttempt', state);
  return markPublished({ ...state, job }, receipt, null, now);
}

/** Queues the job for `retryTime`, or fails it when that is null. */
function endAttempt(
  { version, job }: VersionState & { job: PublishJob },
  attempt: FailedAttempt,
  retryTime: Instant | null,
): Transition {
  const failedAttempts = [...job.failedAttempts, attempt].slice(-MAX_LOGGED_ATTEMPT_COUNT);
  const endedJob = { ...job, progress: 0, error: attempt.code, failedAttempts };
  if (retryTime !== null) {
    return { version, job: { ...endedJob, state: 'queued', runAt: retryTime } };
  }
  return {
    version: { ...version, status: 'failed' },
    job: { ...endedJob, state: 'failed', runAt: attempt.at },
    event: { ...createVersionEvent('publish_failed', version, null, attempt.at), failedAttempts },
  };
}

export function failAttempt(state: VersionState, failure: Failure, now: Instant): Transition {
  const job = requireJobIn(RUNNING_STATES, 'failAttempt', state);
  const { code, networkMessage, retryAt } = failure;
  const needsUser = code === 'reconnect_required' || code === 'outcome_unknown';
  const retryTime = needsUser ? null : getRetryTime(job.attempts, now, retryAt);
  return endAttempt({ ...state, job }, { at: now, code, networkMessage }, retryTime);
}

/**
 * Fails a last attempt with `outcome_unknown` if it left a send that cannot be checked, whatever
 * ended it. Returns null otherwise: before the last attempt, the next one reports the outcome.
 */
export function failIfUncheckable(
  state: VersionState & { job: PublishJob },
  network: Connection['network'],
  now: Instant,
): Transition | null {
  const { unsettledSince, attempts } = state.job;
  const isUncheckable = unsettledSince !== null && UNCHECKABLE_NETWORKS.includes(network);
  if (!isUncheckable || attempts <= MAX_RETRY_COUNT) return null;
  return failAttempt(state, { code: 'outcome_unknown', networkMessage: null, retryAt: null }, now);
}

/** Takes up a due job. Only when the returned job is running does a publisher have work to do. */
export function startJob(
  state: VersionState,
  { status, network }: Pick<Connection, 'status' | 'network'>,
  now: Instant,
): Transition {
  if (status !== 'active') {
    const failure: Failure = { code: 'reconnect_required', networkMessage: null, retryAt: null };
    return failAttempt(startAttempt(state, now), failure, now);
  }
  return network === 'manual' ? awaitManualPost(state, now) : startAttempt(state, now);
}

/**
 * Ends the attempt of a worker that died. The network is not at fault, so there is no backoff. The
 * attempt still counts, so that a post that crashes every worker does not do so forever.
 */
export function interruptAttempt(
  state: VersionState,
  lastSendAt: Instant | null,
  now: Instant,
): Transition {
  const job = requireJobIn(RUNNING_STATES, 'interruptAttempt', state);
  const retryTime = lastSendAt === null ? now : getSendWindowEnd(lastSendAt);
  return endAttempt(
    { ...state, job },
    { at: now, code: 'interrupted', networkMessage: null },
    job.attempts > MAX_RETRY_COUNT ? null : retryTime,
  );
}

/** Undoes the start of an attempt that a pause stopped before it sent. */
export function releaseAttempt(state: VersionState): Transition {
  const job = requireJobIn(RUNNING_STATES, 'releaseAttempt', state);
  const attempts = job.attempts - 1;
  const isUntouched = attempts === 0 && !job.mayBeLive;
  return {
    version: { ...state.version, status: isUntouched ? 'scheduled' : 'publishing' },
    job: { ...job, state: 'queued', progress: 0, attempts },
  };
}
