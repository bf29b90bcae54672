import { t } from '@lingui/core/macro';
import { getMillisecondsBetween, type Instant, SECOND_MS } from '@yonkoma/domain/common/instants';
import { MAX_RETRY_COUNT } from '@yonkoma/domain/jobs/retry-schedule';
import type { PublishJob } from '@yonkoma/domain/jobs/schemas';
import { mayBeLiveDespiteError } from '@yonkoma/domain/jobs/user-actions';

import type { IconName } from '@/components/ui';
import type { DateFormat } from '@/i18n/date-format';
import { i18n } from '@/i18n/i18n';
import { getFailureReason } from '@/i18n/failure-reasons';
import { formatDuration } from '@/lib/format-duration';
import type { ColorName } from '@/theme/tokens';

export interface JobStatus {
  icon: IconName;
  label: string;
  color: ColorName;
  /** The color of the progress bar, for a job that has one. */
  barColor?: ColorName;
  /** A second line, such as the reason for a retry. */
  detail?: string;
}

export interface JobStatusContext {
  /** The name of the job's network. */
  network: string;
  now: Instant;
  dateFormat: DateFormat;
  isPaused: boolean;
  isManual: boolean;
  isDemo: boolean;
}

export function isAwaitingRetry({ state, attempts }: PublishJob): boolean {
  return state === 'queued' && attempts > 0;
}

/** "09:30" for today, and otherwise "21 Jan". */
export function formatDueTime(
  { isToday, formatTime, formatDate }: DateFormat,
  dueAt: Instant,
): string {
  return isToday(dueAt) ? formatTime(dueAt) : formatDate(dueAt, 'dayMonth');
}

function getReason({ error }: PublishJob): string | undefined {
  return error ? i18n._(getFailureReason(error)) : undefined;
}

function getQueuedStatus(job: PublishJob, context: JobStatusContext): JobStatus {
  const { network, now, isPaused, isManual } = context;
  if (isPaused && job.runAt <= now) {
    const label = t`Overdue while paused`;
    return { icon: 'pause-circle-outline', label, color: 'warning', barColor: 'stageReview' };
  }
  if (!isAwaitingRetry(job)) {
    const label = isManual ? t`Post by hand on ${network}` : t`Queued for ${network}`;
    return { icon: 'time-outline', label, color: 'textSecondary', barColor: 'accent' };
  }
  const retryNumber = job.attempts;
  const retryCount = MAX_RETRY_COUNT;
  const countdown = formatDuration(getMillisecondsBetween(now, job.runAt) / SECOND_MS);
  return {
    icon: 'timer-outline',
    label: t({
      message: `Retry ${retryNumber} of ${retryCount} in ${countdown}`,
      comment: 'Noun: the next automatic attempt. The countdown is like “4:05”.',
    }),
    color: 'warning',
    barColor: 'stageReview',
    detail: getReason(job),
  };
}

export function getJobStatus(job: PublishJob, context: JobStatusContext): JobStatus {
  const { network, dateFormat, isManual, isDemo } = context;
  const runningColors = { color: 'progress', barColor: 'progress' } as const;
  switch (job.state) {
    case 'queued':
      return getQueuedStatus(job, context);
    case 'uploading':
      return { icon: 'cloud-upload-outline', label: t`Uploading to ${network}`, ...runningColors };
    case 'posting':
      return { icon: 'paper-plane-outline', label: t`Posting to ${network}`, ...runningColors };
    case 'done':
      return {
        icon: 'checkmark-done',
        label:
          isDemo && !isManual ? t`Done (simulated)` : t({ message: 'Done', context: 'status' }),
        color: 'success',
        barColor: 'stageResults',
      };
    case 'awaiting_manual': {
      const time = formatDueTime(dateFormat, job.runAt);
      return { icon: 'hand-left-outline', label: t`Post by hand, due ${time}`, color: 'warning' };
    }
    case 'failed':
      return {
        icon: 'alert-circle-outline',
        label: getReason(job) ?? t`Failed`,
        color: 'danger',
        detail: mayBeLiveDespiteError(job)
          ? i18n._(getFailureReason('outcome_unknown'))
          : undefined,
      };
  }
}
