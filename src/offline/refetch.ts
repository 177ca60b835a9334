import { createAction } from '@reduxjs/toolkit';

import type { AppThunk } from '../redux/hooks';
import { api, type TagType } from '../services/base';

/** Invalidates tags like `api.util.invalidateTags`, but merges requests that come in a burst. */
export const refetchRequested = createAction<readonly TagType[]>('offline/refetchRequested');

/** For `storeResult`: refetches at once after the last pending write, and throttled before it. */
export function refetchAfterWrite(tags: TagType[]): AppThunk {
  return (dispatch, getState) => {
    const pendingCount = getState().writeQueue.entries.filter(({ error }) => error === null).length;
    dispatch(pendingCount > 1 ? refetchRequested(tags) : api.util.invalidateTags(tags));
  };
}
