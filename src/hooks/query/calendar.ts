import { queryOptions, useQuery, useQueryClient } from '@tanstack/react-query';
import { type Period, toInstantRange } from '@yonkoma/domain/calendar/periods';
import type { CalendarFilter } from '@yonkoma/domain/calendar/schemas';
import { MINUTE_MS } from '@yonkoma/domain/common/instants';
import type { Workspace } from '@yonkoma/domain/workspaces/schemas';
import { useEffect } from 'react';

import { useWorkspaceClient } from '@/contexts/clients';
import { useWorkspace } from '@/contexts/workspace';
import type { WorkspaceClient } from '@/lib/api/workspace-client';

export const CALENDAR_ENTRIES_KEY = ['calendar', 'entries'] as const;

function getEntriesOptions(
  client: WorkspaceClient,
  { id, timeZone }: Workspace,
  period: Period,
  filter: CalendarFilter,
) {
  const query = { ...toInstantRange(period, timeZone), ...filter };
  return queryOptions({
    queryKey: [...CALENDAR_ENTRIES_KEY, id, query],
    queryFn: async () => (await client.calendar.list({ params: { id }, query })).items,
  });
}

/** Polls while `isVisible`, since the worker publishes with no action in the app. */
export function useCalendarQuery(period: Period, filter: CalendarFilter, isVisible: boolean) {
  const options = getEntriesOptions(useWorkspaceClient(), useWorkspace(), period, filter);
  return useQuery({ ...options, refetchInterval: MINUTE_MS, subscribed: isVisible });
}

/** Loads a period that a swipe is about to show. */
export function useCalendarPrefetch(
  { start, dayCount }: Period,
  filter: CalendarFilter,
  isEnabled: boolean,
): void {
  const client = useWorkspaceClient();
  const workspace = useWorkspace();
  const queryClient = useQueryClient();
  useEffect(() => {
    if (isEnabled)
      void queryClient.prefetchQuery(
        getEntriesOptions(client, workspace, { start, dayCount }, filter),
      );
  }, [client, workspace, queryClient, start, dayCount, filter, isEnabled]);
}

export function useCalendarFeedQuery() {
  const client = useWorkspaceClient();
  const { id } = useWorkspace();
  return useQuery({
    queryKey: ['calendar', 'feed', id],
    queryFn: () => client.calendar.getFeed({ params: { id } }),
  });
}
