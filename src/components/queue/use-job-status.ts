import { useLingui } from '@lingui/react/macro';
import { findNetworkName } from '@yonkoma/domain/activity/connection-label';
import { MINUTE_MS, SECOND_MS } from '@yonkoma/domain/common/instants';
import { getDestination } from '@yonkoma/domain/connections/schemas';
import type { PublishJob } from '@yonkoma/domain/jobs/schemas';

import { useDeviceServices } from '@/contexts/device-services';
import { useIsDemo } from '@/contexts/session';
import { useConnection } from '@/hooks/query/connections';
import { useIsPaused } from '@/hooks/query/jobs';
import { useNow } from '@/hooks/use-now';
import { useDateFormat } from '@/i18n/use-date-format';

import { getJobStatus, isAwaitingRetry, type JobStatus } from './job-status';

/** The job's status line, which ticks each second while it counts down to a retry. */
export function useJobStatus(job: PublishJob): JobStatus {
  const { t } = useLingui();
  const { clock } = useDeviceServices();
  const connection = useConnection(job.connectionId);
  const isDemo = useIsDemo();
  useNow(isAwaitingRetry(job) ? SECOND_MS : MINUTE_MS);
  const networkName = findNetworkName(connection && getDestination(connection));
  return getJobStatus(job, {
    network: networkName ?? connection?.displayName ?? t`Other network`,
    // A job can arrive between two ticks, so the countdown reads the clock itself.
    now: clock.now(),
    dateFormat: useDateFormat(),
    isPaused: useIsPaused(),
    isManual: connection?.network === 'manual',
    isDemo,
  });
}
