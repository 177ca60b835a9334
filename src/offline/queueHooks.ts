import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

import { useAppSelector } from '../redux/hooks';
import type { RootState } from '../store';
import type { WriteDefinition } from './writeDefinition';
import type { QueueEntry } from './writeQueueSlice';
import { getDefinition, isEntryForItem } from './writeRegistry';

export type WriteState = 'saved' | 'pending' | 'notSaved';

export function selectRefusedEntries(state: RootState): QueueEntry[] {
  return state.writeQueue.entries.filter((entry) => entry.error !== null);
}

// Every mounted row reads this on every action, so the queue is walked once per change.
const selectWriteStates = createSelector(
  [(state: RootState) => state.writeQueue.entries],
  (entries) => {
    const statesByItemId = new Map<string, WriteState>();
    for (const entry of entries) {
      for (const itemId of getDefinition(entry).getItemIds(entry.payload)) {
        if (entry.error) statesByItemId.set(itemId, 'notSaved');
        else if (!statesByItemId.has(itemId)) statesByItemId.set(itemId, 'pending');
      }
    }
    return statesByItemId;
  },
);

export function useWriteState(itemId: string): WriteState {
  return useAppSelector((state) => selectWriteStates(state).get(itemId) ?? 'saved');
}

/** Counts the pending and refused writes that hold something the user entered. */
export function useUnsentCount(): number {
  return useAppSelector(
    (state) =>
      state.writeQueue.entries.filter((entry) => !getDefinition(entry).isDiscardedOnRefusal).length,
  );
}

/** Returns the pending and refused entries of one kind, in queue order. */
export function useEntries<Payload>(definition: WriteDefinition<Payload>): QueueEntry<Payload>[] {
  return useAppSelector(
    (state) => state.writeQueue.entries.filter(({ kind }) => kind === definition.kind),
    shallowEqual,
  ) as QueueEntry<Payload>[];
}

/** Returns the refused entries: all of them, or those beside `itemId`. */
export function useRefusedEntries(itemId?: string): QueueEntry[] {
  return useAppSelector(
    (state) =>
      selectRefusedEntries(state).filter(
        (entry) => itemId === undefined || isEntryForItem(entry, itemId),
      ),
    shallowEqual,
  );
}

/** Whether the server does not have `id` yet, so that a request for it would answer 404. */
export function useIsCreationQueued(id: string | undefined): boolean {
  return useAppSelector((state) =>
    state.writeQueue.entries.some(
      (entry) =>
        id !== undefined && getDefinition(entry).getCreatedIds?.(entry.payload).includes(id),
    ),
  );
}
