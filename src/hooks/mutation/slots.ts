import { useQueryClient } from '@tanstack/react-query';
import type { Slot } from '@yonkoma/domain/slots/schemas';

import { getSlotsQueryKey } from '@/hooks/query/slots';
import { useWorkspaceMutation } from '@/hooks/use-workspace-mutation';

import { VERSION_RESOURCES } from './versions';

export function useReplaceSlotsMutation(connectionId: string) {
  const queryClient = useQueryClient();
  return useWorkspaceMutation({
    mutationFn: (client, slots: Slot[]) =>
      client.slots.replace({ params: { id: connectionId }, body: { slots } }),
    invalidates: ['slots', 'activity'],
    onSuccess: (slotList) => queryClient.setQueryData(getSlotsQueryKey(connectionId), slotList),
  });
}

export function useScheduleAllMutation(campaignId: string) {
  return useWorkspaceMutation({
    mutationFn: (client, versionIds: string[]) =>
      client.slots.scheduleAll({ params: { id: campaignId }, body: { versionIds } }),
    invalidates: VERSION_RESOURCES,
  });
}
