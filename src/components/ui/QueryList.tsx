import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState, type EmptyStateProps } from './EmptyState';
import { ErrorNotice } from './ErrorNotice';
import { QueryFallback } from './QueryFallback';
import type { SkeletonShape } from './Skeleton';
import { Spinner } from './Spinner';
import { VirtualList } from './VirtualList';
import type { ListQueryResult } from '../../hooks/api';
import { useIsOnline } from '../../hooks/network';
import { usePullToRefresh } from '../../hooks/pullToRefresh';

// The bottom padding keeps the last row clear of the floating create button.
const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 80 };

interface QueryListProps<Item> {
  query: ListQueryResult<unknown>;
  /** Usually `query.data`; a screen can filter it or derive other items from it. */
  items: Item[] | undefined;
  renderItem: (item: Item, index: number) => ReactElement;
  /** Omit it while the header shows queued items. */
  emptyState?: EmptyStateProps;
  header?: ReactNode;
  skeletonShape?: SkeletonShape;
  columnCount?: number;
}

/** A virtualized, paged list with pull to refresh and its loading, empty, error and offline states. */
export function QueryList<Item extends { id: string }>({
  query,
  items,
  renderItem,
  emptyState,
  header,
  skeletonShape,
  columnCount = 1,
}: QueryListProps<Item>): ReactElement {
  const pullToRefresh = usePullToRefresh(query.refetch);
  const isOnline = useIsOnline();

  function loadNextPage(): void {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  }

  return (
    <VirtualList
      {...pullToRefresh}
      data={items}
      numColumns={columnCount}
      keyExtractor={item => item.id}
      renderItem={({ item, index }) => (
        <View className={columnCount > 1 ? 'p-0.5' : 'pb-3'}>{renderItem(item, index)}</View>
      )}
      contentContainerStyle={CONTENT_STYLE}
      keyboardShouldPersistTaps="handled"
      // The keyboard of a search field above the list would cover the last rows.
      keyboardDismissMode="on-drag"
      // Otherwise a new first item is inserted above the viewport, out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1}
      ListHeaderComponent={
        <>
          {query.isRefetchError && isOnline && (
            <View className="pb-3">
              <ErrorNotice error={query.error} onRetry={query.refetch} />
            </View>
          )}
          {header}
        </>
      }
      ListEmptyComponent={
        query.data ? (
          emptyState && <EmptyState {...emptyState} />
        ) : (
          <QueryFallback query={query} skeletonShape={skeletonShape} />
        )
      }
      ListFooterComponent={
        <>
          {query.isFetchingNextPage && <Spinner />}
          {query.isFetchNextPageError && <ErrorNotice error={query.error} onRetry={loadNextPage} />}
        </>
      }
    />
  );
}
