import { useQuery } from '@tanstack/react-query';

import { useWorkspaceClient } from '@/contexts/clients';
import { useWorkspace } from '@/contexts/workspace';

export function useMembersQuery() {
  const client = useWorkspaceClient();
  const { id } = useWorkspace();
  return useQuery({
    queryKey: ['team', id, 'members'],
    queryFn: async () => (await client.team.listMembers({ params: { id } })).items,
  });
}

export function useInvitesQuery() {
  const client = useWorkspaceClient();
  const { id } = useWorkspace();
  return useQuery({
    queryKey: ['team', id, 'invites'],
    queryFn: async () => (await client.team.listInvites({ params: { id } })).items,
  });
}
