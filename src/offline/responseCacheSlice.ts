import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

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

export const MAX_CACHE_CHARACTER_COUNT = 2_000_000;
const MAX_RESPONSE_COUNT = 500;

const initialState: SavedResponses = {};

function evictOldestResponses(responses: SavedResponses): SavedResponses {
  const newestFirst = Object.entries(responses).sort(([, a], [, b]) => b.sequence - a.sequence);
  let characterCount = 0;
  return Object.fromEntries(
    newestFirst.slice(0, MAX_RESPONSE_COUNT).filter(([, response]) => {
      characterCount += response.characterCount;
      return characterCount <= MAX_CACHE_CHARACTER_COUNT;
    }),
  );
}

export function getLastSequence(responses: SavedResponses): number {
  return Math.max(0, ...Object.values(responses).map((response) => response.sequence));
}

export const responseCacheSlice = createSlice({
  name: 'responseCache',
  initialState,
  reducers: {
    responsesLoaded: (_state, action: PayloadAction<SavedResponses>) => action.payload,
    responsesSaved: (state, action: PayloadAction<SavedResponses>) =>
      evictOldestResponses({ ...original(state), ...action.payload }),
  },
});

export const { responsesLoaded, responsesSaved } = responseCacheSlice.actions;
