import type { PagedQuery } from '@/hooks/use-paged-query';

/** Two paged lists as one, in which the second is paged only after the first has ended. */
export function chainQueries<Item>(first: PagedQuery<Item>, second: PagedQuery<Item>) {
  const pagedQuery = first.hasNextPage ? first : second;
  const { hasNextPage, isFetching, isFetchingNextPage, isFetchNextPageError } = pagedQuery;
  return {
    data: first.data && second.data,
    error: first.error ?? second.error,
    refetch: () => Promise.all([first.refetch(), second.refetch()]),
    fetchNextPage: () => pagedQuery.fetchNextPage(),
    hasNextPage,
    isFetching,
    isFetchingNextPage,
    isFetchNextPageError,
  };
}
