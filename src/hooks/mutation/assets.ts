import type { AddLinkInput, UpdateAssetInput } from '@yonkoma/domain/assets/schemas';

import { useWorkspace } from '@/contexts/workspace';

import { useWorkspaceMutation } from '../use-workspace-mutation';

export function useAddLinkMutation() {
  const { id } = useWorkspace();
  return useWorkspaceMutation({
    mutationFn: (client, body: AddLinkInput) => client.assets.addLink({ params: { id }, body }),
    invalidates: ['assets', 'activity'],
  });
}

export function useUpdateAssetMutation(id: string) {
  return useWorkspaceMutation({
    mutationFn: (client, body: UpdateAssetInput) => client.assets.update({ params: { id }, body }),
    invalidates: ['assets'],
  });
}

export function useCheckLinkMutation(id: string) {
  return useWorkspaceMutation({
    mutationFn: (client) => client.assets.checkLink({ params: { id } }),
    invalidates: ['assets'],
  });
}

export function useDeleteAssetMutation(id: string) {
  return useWorkspaceMutation({
    mutationFn: (client) => client.assets.delete({ params: { id } }),
    invalidates: ['assets', 'brands', 'campaigns', 'versions', 'calendar', 'activity'],
  });
}
