import { createSelector } from '@reduxjs/toolkit';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import type { CountedPage } from '../api/types';
import { selectIsOnline } from '../redux/connectivitySlice';
import { useAppSelector } from '../redux/hooks';
import { flattenPages, type PagedData } from '../services/base';
import type { RootState } from '../store';
import type { ItemSelectors, VersionedItem } from './createItemSelectors';
import {
  mergeList,
  UNLOADED_LIST,
  type ListRules,
  type MergedList,
  type ServerList,
} from './mergeList';

interface ListQuery<Item> {
  /** The response to the previous filters while `currentData` loads. */
  data?: PagedData<CountedPage<Item>>;
  currentData?: PagedData<CountedPage<Item>>;
  error?: unknown;
}

function isSameList<Item>(
  a: MergedList<Item> | undefined,
  b: MergedList<Item> | undefined,
): boolean {
  return a?.totalCount === b?.totalCount && shallowEqual(a?.items, b?.items);
}

/**
 * Returns the query's list merged with newer responses and queued writes, or undefined while there
 * is nothing to show. Offline, filters that were never loaded are applied to all known items.
 */
export function useMergedList<Item extends VersionedItem>(
  query: ListQuery<Item>,
  cacheKey: string,
  { selectOverlay }: ItemSelectors<Item>,
  rules: ListRules<Item>,
): MergedList<Item> | undefined {
  const { currentData, data: previousData, error } = query;
  const selectList = useMemo(
    () =>
      createSelector(
        [
          selectOverlay,
          selectIsOnline,
          (state: RootState) => state.responseCache[cacheKey]?.sequence ?? Infinity,
        ],
        (overlay, isOnline, sequence) => {
          if (currentData) return mergeList(toServerList(currentData, sequence), overlay, rules);
          if (!isOnline && overlay.known.size + overlay.predicted.size > 0) {
            return mergeList(UNLOADED_LIST, overlay, rules);
          }
          return previousData && error === undefined
            ? toServerList(previousData, sequence)
            : undefined;
        },
      ),
    [cacheKey, currentData, error, previousData, rules, selectOverlay],
  );
  return useAppSelector(selectList, isSameList);
}

function toServerList<Item>(
  data: PagedData<CountedPage<Item>>,
  sequence: number,
): ServerList<Item> {
  return {
    items: flattenPages(data),
    totalCount: data.pages[0]?.totalCount ?? 0,
    hasNextPage: Boolean(data.pages.at(-1)?.nextCursor),
    sequence,
  };
}
