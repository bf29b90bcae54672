import { QueryObserver } from '@tanstack/react-query';
import { expect, test, vi } from 'vitest';

import { createQueryClient, refetchAfterNavigation } from '@/lib/query-client';

test.each([
  [undefined, 1],
  [{ skipsNavigationRefetch: true }, 0],
])('a navigation refetches a stale query with meta=%j %i times', async (meta, expectedCount) => {
  const queryClient = createQueryClient();
  const queryFn = vi.fn(() => 'fresh');
  const unsubscribe = new QueryObserver(queryClient, {
    queryKey: ['assets'],
    queryFn,
    meta,
    initialData: 'stale',
    staleTime: 0,
    refetchOnMount: false,
  }).subscribe(() => undefined);
  await refetchAfterNavigation(queryClient);
  unsubscribe();

  expect(queryFn).toHaveBeenCalledTimes(expectedCount);
});
