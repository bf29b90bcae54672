import { useLingui } from '@lingui/react/macro';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type RefObject, useRef } from 'react';
import { View } from 'react-native';

import { Button } from './button';
import { ErrorState, isBlockedByError, type QueryState } from './query-boundary';
import { RowIndexContext } from './row';
import { ScrollArea, useIsTabScreen } from './screen';
import { SkeletonRows } from './skeleton';
import { Spinner } from './spinner';
import { useRefreshControl } from './use-refresh-control';

interface ListQuery<Data> extends QueryState<Data> {
  hasNextPage?: boolean;
  isFetching?: boolean;
  isFetchingNextPage?: boolean;
  isFetchNextPageError?: boolean;
  fetchNextPage?: () => Promise<unknown>;
}

type ListSource<Item> =
  | { query: ListQuery<readonly Item[]>; items?: undefined }
  | { query?: ListQuery<unknown>; items: readonly Item[] };

type ListProps<Item> = ListSource<Item> &
  Pick<
    FlashListProps<Item>,
    'getItemType' | 'stickyHeaderIndices' | 'contentContainerStyle' | 'testID'
  > & {
    getKey: (item: Item) => string;
    renderItem: (item: Item, index: number) => ReactElement | null;
    /** Shown when there are no items; usually an EmptyState or NoMatchState. */
    empty?: ReactNode;
    /** Scrolls with the items, and also shows in the other states. */
    header?: ReactElement | null;
    footer?: ReactNode;
    /** Defaults to SkeletonRows. */
    skeleton?: ReactNode;
    /** Defaults to refetching `query`. */
    onRefresh?: () => Promise<unknown>;
  };

/** Scrolls a tab's list to the top when its tab is pressed again. */
function TabPressScroller<Item>({ listRef }: { listRef: RefObject<FlashListRef<Item> | null> }) {
  useScrollToTop(listRef);
  return null;
}

/**
 * A virtualized list with the loading, error and empty states, pull to refresh and paging of its
 * `query`. It shows `query.data`, or `items` where the rows are derived, as with section headers.
 */
export function List<Item>({
  query,
  items,
  getKey,
  getItemType,
  renderItem,
  empty,
  header,
  footer,
  skeleton = <SkeletonRows />,
  onRefresh = query?.refetch,
  ...flashListProps
}: ListProps<Item>) {
  const { t } = useLingui();
  const refreshControl = useRefreshControl(onRefresh);
  const listRef = useRef<FlashListRef<Item>>(null);
  const isTabScreen = useIsTabScreen();
  const data = items ?? query.data ?? [];

  const renderState = (state: ReactNode) => (
    <ScrollArea onRefresh={onRefresh}>
      {header}
      {state}
    </ScrollArea>
  );
  if (query && isBlockedByError(query))
    return renderState(<ErrorState error={query.error} onRetry={query.refetch} />);
  if (query && query.data === undefined) return renderState(skeleton);
  if (data.length === 0)
    return renderState(
      <>
        {empty}
        {footer}
      </>,
    );

  const fetchNextPage = () => void query?.fetchNextPage?.();
  return (
    <>
      {isTabScreen && <TabPressScroller listRef={listRef} />}
      <FlashList
        ref={listRef}
        data={data}
        keyExtractor={getKey}
        // A row is recycled for one with the same slant, so its manga frame is not drawn again.
        getItemType={(item, index) => `${getItemType?.(item, index) ?? ''}:${index % 2}`}
        renderItem={({ item, index }) => (
          <RowIndexContext value={index}>{renderItem(item, index)}</RowIndexContext>
        )}
        ListHeaderComponent={header}
        ListFooterComponent={
          <>
            {query?.hasNextPage && (
              <View className="min-h-16 items-center justify-center">
                {query.isFetchingNextPage ? (
                  <Spinner />
                ) : (
                  <Button
                    label={query.isFetchNextPageError ? t`Try again` : t`Show more`}
                    variant="link"
                    onPress={fetchNextPage}
                  />
                )}
              </View>
            )}
            {footer}
          </>
        }
        onEndReached={query?.hasNextPage && !query.isFetching ? fetchNextPage : undefined}
        onEndReachedThreshold={1}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        // Otherwise a row added at the top stays out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        {...flashListProps}
      />
    </>
  );
}
