import { createAction } from '@reduxjs/toolkit';

import type { TagType } from '../services/base';

/** Invalidates tags like `api.util.invalidateTags`, but merges requests that come in a burst. */
export const refetchRequested = createAction<readonly TagType[]>('offline/refetchRequested');
