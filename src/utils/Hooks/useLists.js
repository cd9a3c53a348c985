import {useCallback, useMemo, useState} from 'react';
import {useSyncEngine} from '@providers/AccountContext';
import {useCurrentMinute} from './useCurrentMinute';
import {useLocalQuery} from './useLocalQuery';

const PAGE_SIZE = 30;

/**
 * What `PagedList` renders. `items` is undefined until the first page has loaded.
 * @typedef {{items?: object[], error?: object, isLoadingMore?: boolean, loadMore(): void, refreshItems(): Promise<unknown>}} ListState
 */

/** Returns the `limit` of a local query, which restarts when `filters` change, and `buildListState(items)`. */
export const usePaging = filters => {
  const {synchroniseNow} = useSyncEngine();
  const filterKey = JSON.stringify(filters);
  const [paging, setPaging] = useState({filterKey, limit: PAGE_SIZE});
  const limit = paging.filterKey === filterKey ? paging.limit : PAGE_SIZE;

  return {
    limit,
    buildListState: items => ({
      items,
      loadMore: () =>
        items?.length === limit &&
        setPaging({filterKey, limit: limit + PAGE_SIZE}),
      refreshItems: synchroniseNow,
    }),
  };
};

/**
 * Pages through `runQuery(database, filters, limit)`.
 * @returns {ListState}
 */
export const useLocalList = (runQuery, filters) => {
  const {limit, buildListState} = usePaging(filters);
  return buildListState(useLocalQuery(runQuery, filters, limit));
};

/**
 * As `useLocalList`, for a query whose filters also take `nowMs`. It runs again each minute.
 * @returns {ListState}
 */
export const useTimeDependentList = (runQuery, filters) => {
  const nowMs = useCurrentMinute();
  // `nowMs` stays out of `filters`, because a change of those returns the list to its first page.
  const runQueryNow = useCallback(
    (database, pageFilters, limit) =>
      runQuery(database, {...pageFilters, nowMs}, limit),
    [runQuery, nowMs],
  );
  return useLocalList(runQueryNow, filters);
};

/**
 * Adapts the result of a `defineListEndpoint` hook.
 * @returns {ListState}
 */
export const useServerList = ({
  currentData,
  error,
  isFetching,
  isFetchingNextPage,
  hasNextPage,
  fetchNextPage,
  refetch,
}) => ({
  items: useMemo(
    () => currentData?.pages.flatMap(page => page.results),
    [currentData],
  ),
  error: isFetching ? undefined : error,
  hasMore: hasNextPage,
  isLoadingMore: isFetchingNextPage,
  loadMore: () => hasNextPage && !isFetching && fetchNextPage(),
  refreshItems: refetch,
});
