import type { CalendarEntry } from '@yonkoma/domain/calendar/schemas';
import type { Instant } from '@yonkoma/domain/common/instants';
import { createStatusError } from '@yonkoma/domain/versions/transition';

import { useWorkspace } from '@/contexts/workspace';
import { CALENDAR_ENTRIES_KEY } from '@/hooks/query/calendar';
import { useWorkspaceMutation } from '@/hooks/use-workspace-mutation';

import { VERSION_RESOURCES } from './versions';

/** Shows the entry at its new time at once, and back at its old time if the move is refused. */
export function useMoveEntryMutation() {
  return useWorkspaceMutation({
    async mutationFn(client, { id, scheduledAt }: { id: string; scheduledAt: Instant }) {
      const params = { id };
      // `schedule` also accepts an approved version, which would undo a teammate's Unschedule.
      const version = await client.versions.get({ params });
      if (version.status !== 'scheduled') throw createStatusError('moving', version);
      return client.versions.schedule({ params, body: { scheduledAt } });
    },
    optimisticUpdate: {
      queryKey: CALENDAR_ENTRIES_KEY,
      apply: (entries: CalendarEntry[], { id, scheduledAt }) =>
        entries.map((entry) =>
          entry.id === id ? { ...entry, scheduledAt, startsAt: scheduledAt } : entry,
        ),
    },
    invalidates: VERSION_RESOURCES,
  });
}

export function useCreateFeedMutation() {
  const { id } = useWorkspace();
  return useWorkspaceMutation({
    mutationFn: (client) => client.calendar.createFeed({ params: { id } }),
    invalidates: ['calendar'],
  });
}

export function useRevokeFeedMutation() {
  const { id } = useWorkspace();
  return useWorkspaceMutation({
    mutationFn: (client) => client.calendar.revokeFeed({ params: { id } }),
    invalidates: ['calendar'],
  });
}
