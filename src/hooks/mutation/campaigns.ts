import { useLingui } from '@lingui/react/macro';
import { useQueryClient } from '@tanstack/react-query';
import type {
  Campaign,
  CampaignSummary,
  CreateCampaignInput,
  DuplicateCampaignInput,
  UpdateCampaignInput,
} from '@yonkoma/domain/campaigns/schemas';

import { showToast } from '@/components/ui';
import { useWorkspace } from '@/contexts/workspace';
import { CAMPAIGN_LISTS_KEY, getCampaignQueryKey } from '@/hooks/query/campaigns';
import { type CachedPages, updatePageItems } from '@/hooks/use-paged-query';
import { useWorkspaceMutation } from '@/hooks/use-workspace-mutation';
import type { ResourceName, WorkspaceClient } from '@/lib/api/workspace-client';

import { VERSION_RESOURCES } from './versions';

/** The resources whose replies name or count campaigns. */
const CAMPAIGN_RESOURCES: ResourceName[] = [...VERSION_RESOURCES, 'brands', 'results'];

function useCampaignMutation<Input>(
  mutationFn: (client: WorkspaceClient, input: Input) => Promise<Campaign>,
) {
  const queryClient = useQueryClient();
  return useWorkspaceMutation({
    mutationFn,
    invalidates: CAMPAIGN_RESOURCES,
    onSuccess: (campaign) => queryClient.setQueryData(getCampaignQueryKey(campaign.id), campaign),
  });
}

export function useCreateCampaignMutation() {
  const { id } = useWorkspace();
  return useCampaignMutation((client, body: CreateCampaignInput) =>
    client.campaigns.create({ params: { id }, body }),
  );
}

export function useUpdateCampaignMutation(id: string) {
  return useCampaignMutation((client, body: UpdateCampaignInput) =>
    client.campaigns.update({ params: { id }, body }),
  );
}

export function useDuplicateCampaignMutation(id: string) {
  return useCampaignMutation((client, body: DuplicateCampaignInput) =>
    client.campaigns.duplicate({ params: { id }, body }),
  );
}

/** The campaign leaves the lists at once, so the caller need not wait for the reply. */
export function useDeleteCampaignMutation(id: string) {
  const { t } = useLingui();
  return useWorkspaceMutation({
    mutationFn: (client) => client.campaigns.delete({ params: { id } }),
    invalidates: CAMPAIGN_RESOURCES,
    optimisticUpdate: {
      queryKey: CAMPAIGN_LISTS_KEY,
      apply: (cached: CachedPages<CampaignSummary>) =>
        updatePageItems(cached, (campaigns) => campaigns.filter((campaign) => campaign.id !== id)),
    },
    onSuccess: () => showToast(t`Campaign deleted`),
  });
}
