import { useQuery } from '@tanstack/react-query';
import { SECOND_MS } from '@yonkoma/domain/common/instants';
import type { VersionStatus } from '@yonkoma/domain/versions/schemas';

import { useWorkspaceClient } from '@/contexts/clients';
import { useWorkspace } from '@/contexts/workspace';
import { usePagedQuery } from '@/hooks/use-paged-query';

export interface VersionFilter {
  brandId?: string;
  connectionId?: string;
}

/** In these statuses the worker moves a version on while the user watches. */
const POLL_INTERVALS_MS: Partial<Record<VersionStatus, number>> = {
  scheduled: 15 * SECOND_MS,
  publishing: 3 * SECOND_MS,
};

export function getVersionQueryKey(id: string) {
  return ['versions', 'detail', id] as const;
}

export function useVersionQuery(id: string) {
  const client = useWorkspaceClient();
  return useQuery({
    queryKey: getVersionQueryKey(id),
    queryFn: () => client.versions.get({ params: { id } }),
    refetchInterval: ({ state }) => state.data && POLL_INTERVALS_MS[state.data.status],
  });
}

export function useVersionHistoryQuery(id: string) {
  const client = useWorkspaceClient();
  return useQuery({
    queryKey: ['versions', 'history', id],
    queryFn: () => client.versions.getHistory({ params: { id } }),
    // Any autosave can add a conflict snapshot.
    staleTime: 0,
  });
}

export function useCampaignVersionsQuery(campaignId: string) {
  const client = useWorkspaceClient();
  return usePagedQuery({
    queryKey: ['versions', 'campaign', campaignId],
    fetchPage: (cursor) =>
      client.versions.listByCampaign({ params: { id: campaignId }, query: { cursor } }),
  });
}

export function useVersionsByStatusQuery(status: VersionStatus, filter: VersionFilter = {}) {
  const client = useWorkspaceClient();
  const { id } = useWorkspace();
  return usePagedQuery({
    queryKey: ['versions', 'status', id, status, filter],
    fetchPage: (cursor) =>
      client.versions.listByStatus({ params: { id }, query: { ...filter, status, cursor } }),
    keepsPreviousItems: true,
  });
}

export function useReviewCountsQuery() {
  const client = useWorkspaceClient();
  const { id } = useWorkspace();
  return useQuery({
    queryKey: ['versions', 'review-counts', id],
    queryFn: () => client.versions.countInReview({ params: { id } }),
  });
}
