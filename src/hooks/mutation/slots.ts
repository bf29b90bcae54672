import { useQueryClient } from '@tanstack/react-query';
import { normalizeSlots } from '@yonkoma/domain/slots/free-slots';
import type { Slot } from '@yonkoma/domain/slots/schemas';

import { getSlotsQueryKey } from '@/hooks/query/slots';
import { useWorkspaceMutation } from '@/hooks/use-workspace-mutation';

import { VERSION_RESOURCES } from './versions';

/** Applies a change to the stored slots, which can be newer than those on screen. */
export function useUpdateSlotsMutation(connectionId: string) {
  const queryClient = useQueryClient();
  return useWorkspaceMutation({
    async mutationFn(client, update: (slots: Slot[]) => Slot[]) {
      const params = { id: connectionId };
      const { slots } = await client.slots.list({ params });
      return client.slots.replace({ params, body: { slots: normalizeSlots(update(slots)) } });
    },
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
