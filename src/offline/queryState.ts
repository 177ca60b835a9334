import { useCallback, useEffect, useRef } from 'react';

export interface QueryState {
  /** True until there is something to show, or an error. */
  isLoading: boolean;
  /** The last request's error, also while saved data is shown. */
  error: unknown;
  refetch(): Promise<void>;
}

export interface PagedQueryState extends QueryState {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  /** Does nothing after the last page. */
  fetchNextPage(): void;
}

interface QueryResult {
  isUninitialized: boolean;
  error?: unknown;
  refetch(): PromiseLike<unknown>;
}

interface PagedQueryResult extends QueryResult {
  hasNextPage: boolean;
  isFetching: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage(): unknown;
}

export function useQueryState(query: QueryResult, hasData: boolean): QueryState {
  const { error, isUninitialized, refetch } = query;
  return {
    isLoading: !hasData && error === undefined,
    error,
    refetch: useCallback(async () => {
      if (!isUninitialized) await refetch();
    }, [isUninitialized, refetch]),
  };
}

export function usePagedQueryState(query: PagedQueryResult, hasData: boolean): PagedQueryState {
  const { hasNextPage, isFetching, isFetchingNextPage, fetchNextPage } = query;
  // The end of a list is reported once, so a request made during a refetch waits for it to finish.
  const isRequestedRef = useRef(false);
  useEffect(() => {
    if (isFetching || !isRequestedRef.current) return;
    isRequestedRef.current = false;
    if (hasNextPage) fetchNextPage();
  }, [hasNextPage, isFetching, fetchNextPage]);

  return {
    ...useQueryState(query, hasData),
    hasNextPage,
    isFetchingNextPage,
    fetchNextPage: useCallback(() => {
      if (isFetching) isRequestedRef.current = !isFetchingNextPage;
      else if (hasNextPage) fetchNextPage();
    }, [hasNextPage, isFetching, isFetchingNextPage, fetchNextPage]),
  };
}
