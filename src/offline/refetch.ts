import { createAction } from '@reduxjs/toolkit';

import type { AppThunk } from '../redux/hooks';
import { api, type Tag } from '../services/base';

/** Invalidates tags like `api.util.invalidateTags`, but merges requests that come in a burst. */
export const refetchRequested = createAction<readonly Tag[]>('offline/refetchRequested');

/** Schedules a refetch of the lists that `getListTag` counts as long. */
export const longListsOutdated = createAction('offline/longListsOutdated');

/** For `storeResult`: refetches at once after the last pending write, and throttled before it. */
export function refetchAfterWrite(tags: Tag[]): AppThunk {
  return (dispatch, getState) => {
    const pendingCount = getState().writeQueue.entries.filter(({ error }) => error === null).length;
    dispatch(pendingCount > 1 ? refetchRequested(tags) : api.util.invalidateTags(tags));
  };
}
