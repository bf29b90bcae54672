import { QueryClient } from '@tanstack/react-query';
import { SECOND_MS } from '@yonkoma/domain/common/instants';

import type { ResourceName } from './api/workspace-client';

const STALE_TIME_MS = 15 * SECOND_MS;

export function createQueryClient(): QueryClient {
  // The workspace client answers offline from its cache and outbox, so nothing is paused or retried.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: STALE_TIME_MS },
      mutations: { networkMode: 'always' },
    },
  });
}

export function invalidateResources(queryClient: QueryClient, resources: ResourceName[]): void {
  for (const resource of resources) void queryClient.invalidateQueries({ queryKey: [resource] });
}

/** Screens stay mounted behind others, so returning to one would not otherwise refresh it. */
export function refetchAfterNavigation(queryClient: QueryClient): Promise<void> {
  return queryClient.refetchQueries(
    { type: 'active', stale: true, predicate: ({ meta }) => !meta?.skipsNavigationRefetch },
    { cancelRefetch: false },
  );
}
