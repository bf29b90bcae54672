import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { invalidateResources } from '@/lib/query-client';

import { JOB_RESOURCES } from './mutation/jobs';
import { useJobsQuery } from './query/jobs';

/** The worker changes jobs without the app's doing. When a poll shows that, every screen refetches. */
export function useJobChangeRefresh(): void {
  const queryClient = useQueryClient();
  const snapshot = useJobsQuery('upcoming')
    .data?.map(({ id, state, attempts }) => `${id}:${state}:${attempts}`)
    .join();
  const previousSnapshot = useRef(snapshot);
  useEffect(() => {
    const hasChanged =
      previousSnapshot.current !== undefined && previousSnapshot.current !== snapshot;
    previousSnapshot.current = snapshot;
    if (hasChanged) invalidateResources(queryClient, JOB_RESOURCES);
  }, [queryClient, snapshot]);
}
