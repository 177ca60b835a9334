import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ApiError } from '../api/apiError';

export interface QueueEntry<Payload = unknown> {
  /** Sent as the Idempotency-Key. */
  id: string;
  kind: string;
  payload: Payload;
  /** The position in the queue; entries are stored one to a key. */
  sequence: number;
  createdAt: string;
  /** Null while the write is pending; otherwise why it was not saved. */
  error: ApiError | null;
}

interface WriteQueueState {
  entries: QueueEntry[];
  /** Entries that are shown, but may not be sent until the device has stored them. */
  unstoredIds: string[];
  /** Pending entries whose last attempt failed. */
  delayedIds: string[];
}

const initialState: WriteQueueState = { entries: [], unstoredIds: [], delayedIds: [] };

function appendEntry(state: WriteQueueState, entry: Omit<QueueEntry, 'sequence'>): void {
  state.entries.push({ ...entry, sequence: (state.entries.at(-1)?.sequence ?? 0) + 1 });
}

function excludeId(ids: string[], excludedId: string): string[] {
  return ids.filter((id) => id !== excludedId);
}

export const writeQueueSlice = createSlice({
  name: 'writeQueue',
  initialState,
  reducers: {
    queueLoaded: (_state, action: PayloadAction<QueueEntry[]>) => ({
      ...initialState,
      entries: [...action.payload].sort((a, b) => a.sequence - b.sequence),
    }),
    writeAdded(state, action: PayloadAction<Omit<QueueEntry, 'sequence'>>) {
      appendEntry(state, action.payload);
      state.unstoredIds.push(action.payload.id);
    },
    writeStored(state, action: PayloadAction<string>) {
      state.unstoredIds = excludeId(state.unstoredIds, action.payload);
    },
    writeDelayed(state, action: PayloadAction<string>) {
      if (!state.delayedIds.includes(action.payload)) state.delayedIds.push(action.payload);
    },
    writeRefused(state, action: PayloadAction<{ id: string; error: ApiError }>) {
      const entry = state.entries.find(({ id }) => id === action.payload.id);
      if (entry) entry.error = action.payload.error;
      state.delayedIds = excludeId(state.delayedIds, action.payload.id);
    },
    /** Moves a refused entry to the end of the queue. */
    writeRetried(state, action: PayloadAction<QueueEntry>) {
      const index = state.entries.findIndex(({ id }) => id === action.payload.id);
      if (index === -1) return;
      appendEntry(state, { ...action.payload, error: null });
      state.entries.splice(index, 1);
    },
    writeRemoved(state, action: PayloadAction<string>) {
      state.entries = state.entries.filter(({ id }) => id !== action.payload);
      state.unstoredIds = excludeId(state.unstoredIds, action.payload);
      state.delayedIds = excludeId(state.delayedIds, action.payload);
    },
  },
});

export const {
  queueLoaded,
  writeAdded,
  writeStored,
  writeDelayed,
  writeRefused,
  writeRetried,
  writeRemoved,
} = writeQueueSlice.actions;
