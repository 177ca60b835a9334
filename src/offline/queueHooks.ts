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

export function useWriteState(itemId: string): WriteState {
  return useAppSelector((state) => {
    const entries = state.writeQueue.entries.filter((entry) => isEntryForItem(entry, itemId));
    if (entries.length === 0) return 'saved';
    return entries.some((entry) => entry.error !== null) ? 'notSaved' : 'pending';
  });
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
