import type {
  CreateWorkspaceInput,
  UpdateWorkspaceInput,
} from '@yonkoma/domain/workspaces/schemas';

import { useSession } from '@/contexts/session';
import { useWorkspace } from '@/contexts/workspace';
import { useWorkspaceMutation } from '@/hooks/use-workspace-mutation';

export function useCreateWorkspaceMutation() {
  return useWorkspaceMutation({
    mutationFn: (client, body: CreateWorkspaceInput) => client.workspaces.create({ body }),
    invalidates: ['workspaces'],
    showsErrorToast: false,
  });
}

export function useUpdateWorkspaceMutation() {
  const { id } = useWorkspace();
  return useWorkspaceMutation({
    mutationFn: (client, body: UpdateWorkspaceInput) =>
      client.workspaces.update({ params: { id }, body }),
    // Posting slots and result periods are computed in the workspace's time zone.
    invalidates: ['workspaces', 'activity', 'slots', 'results'],
    showsErrorToast: false,
  });
}

export function useTransferWorkspaceMutation() {
  const { id } = useWorkspace();
  return useWorkspaceMutation({
    mutationFn: (client, userId: string) =>
      client.workspaces.transfer({ params: { id }, body: { userId } }),
    invalidates: ['workspaces', 'team', 'activity'],
  });
}

export function useDeleteWorkspaceMutation() {
  const { id } = useWorkspace();
  const selectWorkspace = useSession((state) => state.selectWorkspace);
  return useWorkspaceMutation({
    mutationFn: (client) => client.workspaces.delete({ params: { id } }),
    onSuccess: () => selectWorkspace(null),
    invalidates: ['workspaces'],
  });
}
