import { useQuery } from '@tanstack/react-query';
import { getMillisecondsBetween, SECOND_MS } from '@yonkoma/domain/common/instants';
import { isRunning } from '@yonkoma/domain/jobs/attempts';
import type { JobGroup, PublishJob } from '@yonkoma/domain/jobs/schemas';

import { useWorkspaceClient } from '@/contexts/clients';
import { useDeviceServices } from '@/contexts/device-services';
import { useWorkspace } from '@/contexts/workspace';

import { usePagedQuery } from '../use-paged-query';

const ACTIVE_POLL_INTERVAL_MS = 1.5 * SECOND_MS;
const IDLE_POLL_INTERVAL_MS = 30 * SECOND_MS;

export function useJobCountsQuery() {
  const client = useWorkspaceClient();
  const { id } = useWorkspace();
  return useQuery({
    queryKey: ['jobs', 'counts', id],
    queryFn: () => client.jobs.getCounts({ params: { id } }),
    refetchInterval: IDLE_POLL_INTERVAL_MS,
  });
}

export function useIsPaused(): boolean {
  const workspace = useWorkspace();
  return (useJobCountsQuery().data ?? workspace).pausedAt !== null;
}

/** Polls quickly while one of the jobs runs, and otherwise when the next one falls due. */
function usePollInterval(): (jobs: PublishJob[]) => number {
  const { clock } = useDeviceServices();
  const isPaused = useIsPaused();
  return (jobs) => {
    if (jobs.some(isRunning)) return ACTIVE_POLL_INTERVAL_MS;
    const nextJob = isPaused ? undefined : jobs.find(({ state }) => state === 'queued');
    const delayMs = nextJob ? getMillisecondsBetween(clock.now(), nextJob.runAt) : Infinity;
    return Math.max(ACTIVE_POLL_INTERVAL_MS, Math.min(delayMs, IDLE_POLL_INTERVAL_MS));
  };
}

export function useJobsQuery(group: JobGroup, connectionId?: string) {
  const client = useWorkspaceClient();
  const { id } = useWorkspace();
  return usePagedQuery({
    queryKey: ['jobs', 'list', id, group, connectionId ?? null],
    fetchPage: (cursor) =>
      client.jobs.list({ params: { id }, query: { group, connectionId, cursor } }),
    getRefetchInterval: usePollInterval(),
  });
}

export function useVersionJobQuery(versionId: string) {
  const client = useWorkspaceClient();
  const getPollInterval = usePollInterval();
  return useQuery({
    queryKey: ['jobs', 'version', versionId],
    queryFn: () => client.jobs.getByVersion({ params: { id: versionId } }),
    select: ({ job }) => job,
    refetchInterval: ({ state }) => (state.data?.job ? getPollInterval([state.data.job]) : false),
  });
}
