import { MAX_RETRY_COUNT } from '@yonkoma/domain/jobs/retry-schedule';
import type { PublishJob } from '@yonkoma/domain/jobs/schemas';

import { ProgressBar } from '@/components/ui';

import { isAwaitingRetry, type JobStatus } from './job-status';

/** The progress of the running attempt or, between attempts, the share of them that is used up. */
export function JobProgressBar({ job, status }: { job: PublishJob; status: JobStatus }) {
  if (!status.barColor) return null;
  const usedPercent = (100 * job.attempts) / (MAX_RETRY_COUNT + 1);
  return (
    <ProgressBar
      percent={isAwaitingRetry(job) ? usedPercent : job.progress}
      color={status.barColor}
      accessibilityLabel={status.label}
    />
  );
}
