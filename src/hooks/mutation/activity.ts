import { getHandledFields } from '@yonkoma/domain/activity/lifecycle';
import type { ActivityItem } from '@yonkoma/domain/activity/schemas';

import { useActor } from '@/contexts/workspace';

import { type CachedPages, updatePageItems } from '../use-paged-query';
import { useWorkspaceMutation } from '../use-workspace-mutation';

export function useHandleFailureMutation() {
  const handledFields = getHandledFields(useActor().userId);
  return useWorkspaceMutation({
    mutationFn: (client, id: string) => client.activity.handle({ params: { id } }),
    invalidates: ['activity'],
    optimisticUpdate: {
      queryKey: ['activity', 'list'],
      apply: (cached: CachedPages<ActivityItem>, id) =>
        updatePageItems(cached, (events) =>
          events.map((event) => (event.id === id ? { ...event, ...handledFields } : event)),
        ),
    },
  });
}
