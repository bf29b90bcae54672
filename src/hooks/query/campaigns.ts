import { useQuery } from '@tanstack/react-query';
import type { CampaignListQuery } from '@yonkoma/domain/campaigns/schemas';

import { useWorkspaceClient } from '@/contexts/clients';
import { useWorkspace } from '@/contexts/workspace';
import { usePagedQuery } from '@/hooks/use-paged-query';

export type CampaignFilter = Pick<CampaignListQuery, 'status' | 'brandId' | 'search'>;

export const CAMPAIGN_LISTS_KEY = ['campaigns', 'list'] as const;

export function getCampaignQueryKey(id: string) {
  return ['campaigns', 'detail', id] as const;
}

export function useCampaignsQuery(filter: CampaignFilter = {}) {
  const client = useWorkspaceClient();
  const { id } = useWorkspace();
  return usePagedQuery({
    queryKey: [...CAMPAIGN_LISTS_KEY, id, filter],
    fetchPage: (cursor) => client.campaigns.list({ params: { id }, query: { ...filter, cursor } }),
    keepsPreviousItems: true,
  });
}

export function useCampaignQuery(id: string) {
  const client = useWorkspaceClient();
  return useQuery({
    queryKey: getCampaignQueryKey(id),
    queryFn: () => client.campaigns.get({ params: { id } }),
  });
}
