import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface SavedResponse {
  endpointName: string;
  argument: unknown;
  /** Null records that the server no longer has the resource. */
  data: unknown;
  characterCount: number;
  /** Higher for a response that was received later. */
  sequence: number;
}

/** Keyed by RTK Query's cache key. */
export type SavedResponses = Record<string, SavedResponse>;

const initialState: SavedResponses = {};

export function getLastSequence(responses: SavedResponses): number {
  return Math.max(0, ...Object.values(responses).map((response) => response.sequence));
}

export const responseCacheSlice = createSlice({
  name: 'responseCache',
  initialState,
  reducers: {
    responsesReplaced: (_state, action: PayloadAction<SavedResponses>) => action.payload,
  },
});

export const { responsesReplaced } = responseCacheSlice.actions;
