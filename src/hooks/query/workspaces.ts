import { useQuery } from '@tanstack/react-query';

import { useWorkspaceClient } from '@/contexts/clients';

export function useWorkspacesQuery() {
  const client = useWorkspaceClient();
  return useQuery({
    queryKey: ['workspaces', 'list'],
    queryFn: async () => (await client.workspaces.list({})).items,
    // Other people add and remove this account's memberships.
    staleTime: 0,
  });
}
