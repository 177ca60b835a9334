/** Merges what the server sent with the queued writes, for display. Nothing here is stored. */
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';

import type { Member } from '../api/types';
import { selectMember } from '../redux/sessionSlice';
import type { RootState } from '../store';
import type { Prediction, WriteDefinition } from './writeDefinition';
import type { QueueEntry } from './writeQueueSlice';
import { getDefinition } from './writeRegistry';

export interface VersionedItem {
  id: string;
  version: number;
}

export interface KnownItem<Item> {
  /** Null when the item was deleted. */
  item: Item | null;
  /** The sequence of the saved response that holds `item`. */
  sequence: number;
}

export interface ItemOverlay<Item> {
  /** The newest version of each item in any response. */
  known: Map<string, KnownItem<Item>>;
  /** The items that pending writes create or change, with those writes applied. */
  predicted: Map<string, Item>;
}

interface ItemType<Item> {
  /** The query that takes an id and returns one item. */
  detailEndpointName: string;
  isItem(value: object): value is Item & object;
  getPrediction(definition: WriteDefinition): Prediction<unknown, Item> | undefined;
  /** Returns what pending writes to other resources do to any item, or null without such writes. */
  selectSideEffect?(state: RootState): ((item: Item) => Item) | null;
}

export interface ItemSelectors<Item> {
  selectOverlay(state: RootState): ItemOverlay<Item>;
  /** Also returns an item whose creation was refused, so that its screen can show the reason. */
  selectItem(state: RootState, id: string): Item | undefined;
}

/** Returns `item` as it should be shown, or null when it was deleted. */
export function applyOverlay<Item extends VersionedItem>(
  item: Item,
  { known, predicted }: ItemOverlay<Item>,
): Item | null {
  const knownItem = known.get(item.id)?.item;
  if (knownItem === null) return null;
  return (
    predicted.get(item.id) ?? (knownItem && knownItem.version > item.version ? knownItem : item)
  );
}

export function createItemSelectors<Item extends VersionedItem>(
  itemType: ItemType<Item>,
): ItemSelectors<Item> {
  const itemsByResponse = new WeakMap<object, Item[]>();

  /** Finds items at any depth, so that a job on the dashboard opens offline like a listed one. */
  function collectItems(value: unknown): Item[] {
    if (typeof value !== 'object' || value === null) return [];
    if (itemType.isItem(value)) return [value];
    const items = itemsByResponse.get(value) ?? Object.values(value).flatMap(collectItems);
    itemsByResponse.set(value, items);
    return items;
  }

  const selectKnownItems = createSelector(
    [(state: RootState) => state.responseCache, (state: RootState) => state.api.queries],
    (responses, queries) => {
      const known = new Map<string, KnownItem<Item>>();
      const oldestFirst = Object.values(responses).sort((a, b) => a.sequence - b.sequence);
      // A query in use can hold more pages than the cache keeps.
      const inUse = Object.values(queries).map((query) => ({ data: query?.data, sequence: 0 }));
      for (const { data, sequence } of [...inUse, ...oldestFirst]) {
        for (const item of collectItems(data)) {
          const knownVersion = known.get(item.id)?.item?.version ?? 0;
          if (item.version >= knownVersion) known.set(item.id, { item, sequence });
        }
      }
      for (const { endpointName, argument, data, sequence } of oldestFirst) {
        const isDeleted = endpointName === itemType.detailEndpointName && data === null;
        if (isDeleted) known.set(String(argument), { item: null, sequence });
      }
      return known;
    },
  );

  // Memoized so that a predicted item keeps its identity while other items change.
  const applyEntry = weakMapMemoize((entry: QueueEntry, member: Member, item: Item | undefined) =>
    itemType.getPrediction(getDefinition(entry))?.apply(item, entry, member),
  );

  function getItemId(entry: QueueEntry): string | undefined {
    return itemType.getPrediction(getDefinition(entry))?.getId(entry.payload);
  }

  const selectOverlay = createSelector(
    [
      selectKnownItems,
      (state: RootState) => state.writeQueue.entries,
      selectMember,
      (state: RootState) => itemType.selectSideEffect?.(state),
    ],
    (known, entries, member, applySideEffect): ItemOverlay<Item> => {
      const predicted = new Map<string, Item>();
      for (const entry of entries) {
        const id = entry.error ? undefined : getItemId(entry);
        if (id === undefined || member === undefined) continue;
        const item = applyEntry(
          entry,
          member,
          predicted.get(id) ?? known.get(id)?.item ?? undefined,
        );
        if (item) predicted.set(id, item);
      }
      for (const id of applySideEffect ? [...known.keys(), ...predicted.keys()] : []) {
        const item = predicted.get(id) ?? known.get(id)?.item;
        const changedItem = item && applySideEffect?.(item);
        if (changedItem && changedItem !== item) predicted.set(id, changedItem);
      }
      return { known, predicted };
    },
  );

  function selectItem(state: RootState, id: string): Item | undefined {
    const { known, predicted } = selectOverlay(state);
    const item = predicted.get(id) ?? known.get(id)?.item;
    if (item) return item;
    const member = selectMember(state);
    const creation = state.writeQueue.entries.find((entry) => getItemId(entry) === id);
    return creation && member && applyEntry(creation, member, undefined);
  }

  return { selectOverlay, selectItem };
}
