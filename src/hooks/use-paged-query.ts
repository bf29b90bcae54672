import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { Page } from '@yonkoma/domain/common/schemas';

import type { ResourceName } from '@/lib/api/workspace-client';

export interface PagedQueryOptions<Item> {
  queryKey: readonly [ResourceName, ...unknown[]];
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>;
  enabled?: boolean;
  /** Shows the previous key's items while a changed filter loads. */
  keepsPreviousItems?: boolean;
  /** Milliseconds between polls, or false for none. */
  getRefetchInterval?: (items: Item[]) => number | false;
}

/** `data` holds the items of every loaded page. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

/** What the query cache holds for a paged query. */
export type CachedPages<Item> = InfiniteData<Page<Item>>;

export function updatePageItems<Item>(
  cached: CachedPages<Item>,
  update: (items: Item[]) => Item[],
): CachedPages<Item> {
  return { ...cached, pages: cached.pages.map((page) => ({ ...page, items: update(page.items) })) };
}

function listItems<Item>(data: CachedPages<Item> | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}

export function usePagedQuery<Item>(options: PagedQueryOptions<Item>): PagedQuery<Item> {
  const { queryKey, fetchPage, enabled, keepsPreviousItems, getRefetchInterval } = options;
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page: Page<Item>) => page.nextCursor,
    select: listItems<Item>,
    enabled,
    placeholderData: keepsPreviousItems ? keepPreviousData : undefined,
    refetchInterval: (query) => getRefetchInterval?.(listItems(query.state.data)) ?? false,
  });
}
