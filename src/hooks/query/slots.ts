import { useQuery } from '@tanstack/react-query';

import { useWorkspaceClient } from '@/contexts/clients';

export function getSlotsQueryKey(connectionId: string) {
  return ['slots', 'weekly', connectionId] as const;
}

export function useSlotsQuery(connectionId: string) {
  const client = useWorkspaceClient();
  return useQuery({
    queryKey: getSlotsQueryKey(connectionId),
    queryFn: () => client.slots.list({ params: { id: connectionId } }),
  });
}

export function useFreeSlotsQuery(connectionId: string, isEnabled: boolean) {
  const client = useWorkspaceClient();
  return useQuery({
    queryKey: ['slots', 'free', connectionId],
    queryFn: async () => (await client.slots.listFree({ params: { id: connectionId } })).instants,
    enabled: isEnabled,
    staleTime: 0,
  });
}

export function useScheduleAllPreviewQuery(campaignId: string, isEnabled: boolean) {
  const client = useWorkspaceClient();
  return useQuery({
    queryKey: ['slots', 'schedule-all', campaignId],
    queryFn: async () =>
      (await client.slots.previewScheduleAll({ params: { id: campaignId } })).assignments,
    enabled: isEnabled,
    staleTime: 0,
  });
}
