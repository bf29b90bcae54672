import type { OverdueAction } from '@yonkoma/domain/jobs/schemas';

import { useWorkspace } from '@/contexts/workspace';
import type { ResourceName } from '@/lib/api/workspace-client';

import { useWorkspaceMutation } from '../use-workspace-mutation';
import { VERSION_RESOURCES } from './versions';

/** The resources whose replies change when a job does. */
export const JOB_RESOURCES: ResourceName[] = [...VERSION_RESOURCES, 'results', 'connections'];

export function useRetryJobMutation() {
  return useWorkspaceMutation({
    mutationFn: (client, id: string) => client.jobs.retry({ params: { id } }),
    invalidates: JOB_RESOURCES,
  });
}

export function useRepostJobMutation() {
  return useWorkspaceMutation({
    mutationFn: (client, id: string) => client.jobs.repost({ params: { id } }),
    invalidates: JOB_RESOURCES,
  });
}

export function useCompleteJobMutation(onSuccess?: () => void) {
  return useWorkspaceMutation({
    mutationFn: (client, { id, postUrl }: { id: string; postUrl?: string | null }) =>
      client.jobs.complete({ params: { id }, body: { postUrl } }),
    invalidates: JOB_RESOURCES,
    onSuccess,
  });
}

export function useRetryAfterReconnectMutation() {
  return useWorkspaceMutation({
    mutationFn: (client, connectionId: string) =>
      client.jobs.retryAfterReconnect({ params: { id: connectionId } }),
    invalidates: JOB_RESOURCES,
  });
}

export function usePauseMutation() {
  const { id } = useWorkspace();
  return useWorkspaceMutation({
    mutationFn: (client) => client.jobs.pause({ params: { id } }),
    invalidates: ['jobs', 'activity', 'workspaces'],
  });
}

export function useResumeMutation() {
  const { id } = useWorkspace();
  return useWorkspaceMutation({
    mutationFn: (client, overdueAction: OverdueAction) =>
      client.jobs.resume({ params: { id }, body: { overdueAction } }),
    invalidates: [...JOB_RESOURCES, 'workspaces'],
  });
}
