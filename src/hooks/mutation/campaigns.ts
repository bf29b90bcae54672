import { useQueryClient } from '@tanstack/react-query';
import type {
  Campaign,
  CreateCampaignInput,
  DuplicateCampaignInput,
  UpdateCampaignInput,
} from '@yonkoma/domain/campaigns/schemas';

import { useWorkspace } from '@/contexts/workspace';
import { getCampaignQueryKey } from '@/hooks/query/campaigns';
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

export function useDeleteCampaignMutation(id: string) {
  return useWorkspaceMutation({
    mutationFn: (client) => client.campaigns.delete({ params: { id } }),
    invalidates: CAMPAIGN_RESOURCES,
  });
}
