import { useQuery } from '@tanstack/react-query';
import type { Connection } from '@yonkoma/domain/connections/schemas';

import { useWorkspaceClient } from '@/contexts/clients';
import { useWorkspace } from '@/contexts/workspace';

/** Every connection, oldest first. Disconnected ones are included, since versions refer to them. */
export function useConnectionsQuery() {
  const client = useWorkspaceClient();
  const { id } = useWorkspace();
  return useQuery({
    queryKey: ['connections', 'list', id],
    queryFn: async () => (await client.connections.list({ params: { id } })).items,
  });
}

/** Read from the list, so that any number of rows share one request. */
export function useConnection(id: string | undefined): Connection | undefined {
  return useConnectionsQuery().data?.find((connection) => connection.id === id);
}

export function useConnectionQuery(id: string) {
  const client = useWorkspaceClient();
  return useQuery({
    queryKey: ['connections', 'detail', id],
    queryFn: () => client.connections.get({ params: { id } }),
  });
}

export function useScheduledVersionsQuery(connectionId: string, isEnabled: boolean) {
  const client = useWorkspaceClient();
  return useQuery({
    // Under `versions`, so that scheduling and unscheduling refresh it.
    queryKey: ['versions', 'scheduled-on', connectionId],
    queryFn: () => client.connections.listScheduledVersions({ params: { id: connectionId } }),
    enabled: isEnabled,
    staleTime: 0,
  });
}
