import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { Ranking, ResultsQuery } from '@yonkoma/domain/results/schemas';

import { useWorkspaceClient } from '@/contexts/clients';
import { useWorkspace } from '@/contexts/workspace';

export function usePeriodResultsQuery(query: ResultsQuery) {
  const client = useWorkspaceClient();
  const { id } = useWorkspace();
  return useQuery({
    queryKey: ['results', 'period', id, query],
    queryFn: () => client.results.getForWorkspace({ params: { id }, query }),
    placeholderData: keepPreviousData,
  });
}

export function useTopPostsQuery(query: ResultsQuery & Ranking) {
  const client = useWorkspaceClient();
  const { id } = useWorkspace();
  return useQuery({
    queryKey: ['results', 'top-posts', id, query],
    queryFn: async () => (await client.results.listTopPosts({ params: { id }, query })).items,
    placeholderData: keepPreviousData,
  });
}

export function useCampaignResultsQuery(campaignId: string) {
  const client = useWorkspaceClient();
  return useQuery({
    queryKey: ['results', 'campaign', campaignId],
    queryFn: () => client.results.getForCampaign({ params: { id: campaignId } }),
  });
}

export function useCampaignTopPostsQuery(campaignId: string, query: Ranking) {
  const client = useWorkspaceClient();
  return useQuery({
    queryKey: ['results', 'campaign-top-posts', campaignId, query],
    queryFn: async () =>
      (await client.results.listCampaignTopPosts({ params: { id: campaignId }, query })).items,
    placeholderData: keepPreviousData,
  });
}
