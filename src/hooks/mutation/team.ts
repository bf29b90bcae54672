import type { AssignableRole, CreateInviteInput } from '@yonkoma/domain/team/schemas';

import { useSession } from '@/contexts/session';
import { useWorkspace } from '@/contexts/workspace';
import { useWorkspaceMutation } from '@/hooks/use-workspace-mutation';
import type { ResourceName } from '@/lib/api/workspace-client';

const TEAM_RESOURCES: ResourceName[] = ['team', 'activity', 'guestReviews'];

export function useCreateInviteMutation() {
  const { id } = useWorkspace();
  return useWorkspaceMutation({
    mutationFn: (client, body: CreateInviteInput) =>
      client.team.createInvite({ params: { id }, body }),
    invalidates: TEAM_RESOURCES,
    showsErrorToast: false,
  });
}

export function useResendInviteMutation() {
  return useWorkspaceMutation({
    mutationFn: (client, id: string) => client.team.resendInvite({ params: { id } }),
    invalidates: TEAM_RESOURCES,
  });
}

export function useRevokeInviteMutation() {
  return useWorkspaceMutation({
    mutationFn: (client, id: string) => client.team.revokeInvite({ params: { id } }),
    invalidates: TEAM_RESOURCES,
  });
}

export function useAcceptInviteMutation() {
  const selectWorkspace = useSession((state) => state.selectWorkspace);
  return useWorkspaceMutation({
    mutationFn: (client, token: string) => client.team.acceptInvite({ body: { token } }),
    onSuccess: (workspace) => selectWorkspace(workspace.id),
    invalidates: ['workspaces'],
    showsErrorToast: false,
  });
}

export function useChangeRoleMutation() {
  const { id } = useWorkspace();
  return useWorkspaceMutation({
    mutationFn: (client, { userId, role }: { userId: string; role: AssignableRole }) =>
      client.team.changeRole({ params: { id, userId }, body: { role } }),
    invalidates: TEAM_RESOURCES,
  });
}

export function useRemoveMemberMutation() {
  const { id } = useWorkspace();
  return useWorkspaceMutation({
    mutationFn: (client, userId: string) => client.team.removeMember({ params: { id, userId } }),
    invalidates: TEAM_RESOURCES,
  });
}

export function useLeaveWorkspaceMutation() {
  const { id } = useWorkspace();
  const selectWorkspace = useSession((state) => state.selectWorkspace);
  return useWorkspaceMutation({
    mutationFn: (client) => client.team.leave({ params: { id } }),
    onSuccess: () => selectWorkspace(null),
    invalidates: ['workspaces'],
  });
}
