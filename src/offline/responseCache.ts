/**
 * Copies query results into the response cache, and from it into a query that starts without data.
 * The cache is apart from RTK Query's state because RTK Query drops unused results on invalidation.
 */
import type { Middleware } from '@reduxjs/toolkit';
import { defaultSerializeQueryArgs } from '@reduxjs/toolkit/query';

import { isNotFoundError } from '../api/apiError';
import { findFullTaxIdPath } from '../domain/taxId';
import type { AppThunk } from '../redux/hooks';
import { api, type EndpointOptions } from '../services/base';
import type { AppDispatch, RootState } from '../store';
import { evictResponses, limitSize } from './cacheLimits';
import { isPagedData } from './pagedData';
import { getLastSequence, responsesReplaced, type SavedResponse } from './responseCacheSlice';

type QueryState = RootState['api']['queries'][string];

export function getCacheKey(endpointName: string, queryArgs: unknown): string {
  return defaultSerializeQueryArgs({ endpointName, queryArgs } as Parameters<
    typeof defaultSerializeQueryArgs
  >[0]);
}

function getVersion(data: unknown): number | undefined {
  const hasVersion = typeof data === 'object' && data !== null && 'version' in data;
  return hasVersion ? Number(data.version) : undefined;
}

function isOlderVersion(data: unknown, savedData: unknown): boolean {
  return (getVersion(data) ?? Infinity) < (getVersion(savedData) ?? 0);
}

function putResponse(cacheKey: string, response: SavedResponse): AppThunk {
  return (dispatch, getState) => {
    const { responseCache, api: apiState } = getState();
    const responses = { ...responseCache, [cacheKey]: response };
    dispatch(responsesReplaced(evictResponses(responses, Object.keys(apiState.queries))));
  };
}

/** Saves `data` as the newest response to a query, unless a higher `version` of it is saved. */
export function saveResponse(
  endpointName: string,
  argument: unknown,
  data: unknown,
  cacheKey = getCacheKey(endpointName, argument),
): AppThunk {
  return (dispatch, getState) => {
    const { responseCache } = getState();
    if (isOlderVersion(data, responseCache[cacheKey]?.data)) return;
    // The argument is stored too, and a search can hold a full tax ID.
    if (findFullTaxIdPath(argument)) return;
    const sequence = getLastSequence(responseCache) + 1;
    dispatch(
      putResponse(cacheKey, { endpointName, argument, sequence, ...limitSize(endpointName, data) }),
    );
  };
}

function countPages(query: QueryState): number {
  return isPagedData(query?.data) ? query.data.pages.length : 0;
}

/** Keeps the `sequence` of `saved`: the earlier pages of the list are as old as they were. */
function saveNextPage(cacheKey: string, saved: SavedResponse, data: unknown): AppThunk {
  return (dispatch) => {
    const limited = limitSize(saved.endpointName, data);
    if (limited.characterCount === saved.characterCount) return;
    dispatch(putResponse(cacheKey, { ...saved, ...limited }));
  };
}

// `api` is typed without its injected endpoints, so their names have the type `never`.
function replaceQueryData(endpointName: string, argument: unknown, data: unknown): AppThunk {
  const patch = { op: 'replace' as const, path: [], value: data };
  return api.util.patchQueryData(endpointName as never, argument as never, [patch]);
}

/** Applies `update` to every result of an endpoint, whether it is in use or only saved. */
export function updateResponses<Data, Argument>(
  endpointName: string,
  update: (data: Data, argument: Argument) => Data,
): AppThunk {
  return (dispatch, getState) => {
    const { responseCache, api: apiState } = getState();
    for (const query of Object.values(apiState.queries)) {
      if (query?.endpointName !== endpointName || query.data === undefined) continue;
      const data = update(query.data as Data, query.originalArgs as Argument);
      if (data !== query.data) dispatch(replaceQueryData(endpointName, query.originalArgs, data));
    }
    for (const [cacheKey, saved] of Object.entries(responseCache)) {
      const isInUse = apiState.queries[cacheKey]?.data !== undefined;
      if (saved.endpointName !== endpointName || saved.data === null || isInUse) continue;
      const data = update(saved.data as Data, saved.argument as Argument);
      if (data !== saved.data) dispatch(saveResponse(endpointName, saved.argument, data, cacheKey));
    }
  };
}

function isUnsavedResponse(action: unknown): boolean {
  const { meta } = action as { meta?: { baseQueryMeta?: EndpointOptions } };
  return meta?.baseQueryMeta?.isSaved === false;
}

function synchronizeQuery(cacheKey: string, query: QueryState, previous: QueryState): AppThunk {
  return (dispatch, getState) => {
    if (query?.endpointName === undefined) return;
    const { endpointName, originalArgs, data } = query;
    const saved = getState().responseCache[cacheKey];
    const savedData = saved?.data;
    const isNewResponse = query.fulfilledTimeStamp !== previous?.fulfilledTimeStamp;

    if (
      query.status === 'rejected' &&
      query.error !== previous?.error &&
      isNotFoundError(query.error)
    ) {
      dispatch(saveResponse(endpointName, originalArgs, null, cacheKey));
    } else if (data === undefined) {
      if (savedData) dispatch(replaceQueryData(endpointName, originalArgs, savedData));
    } else if (saved && previous?.data && countPages(query) > countPages(previous)) {
      dispatch(saveNextPage(cacheKey, saved, data));
    } else if (isNewResponse || (data !== previous?.data && data !== savedData)) {
      dispatch(saveResponse(endpointName, originalArgs, data, cacheKey));
    }
  };
}

export const responseCacheMiddleware: Middleware<object, RootState, AppDispatch> =
  (store) => (next) => (action) => {
    const previousQueries = store.getState().api.queries;
    const result = next(action);
    const { queries } = store.getState().api;
    if (queries === previousQueries || isUnsavedResponse(action)) return result;
    for (const [cacheKey, query] of Object.entries(queries)) {
      const previous = previousQueries[cacheKey];
      if (query !== previous) store.dispatch(synchronizeQuery(cacheKey, query, previous));
    }
    return result;
  };
