import { applyOverlay, type ItemOverlay, type VersionedItem } from './createItemSelectors';

export interface ServerList<Item> {
  items: Item[];
  totalCount: number;
  hasNextPage: boolean;
  /** The sequence of the list's saved response. */
  sequence: number;
}

/** The app's copy of the list's query. It only judges items that changed after the response. */
export interface ListRules<Item> {
  matches(item: Item): boolean;
  compare(a: Item, b: Item): number;
}

export interface MergedList<Item> {
  items: Item[];
  totalCount: number;
}

/** Stands in for a list that was never loaded: every known item that matches joins it. */
export const UNLOADED_LIST = { items: [], totalCount: 0, hasNextPage: false, sequence: -1 };

function findUnlistedItems<Item extends VersionedItem>(
  list: ServerList<Item>,
  { known, predicted }: ItemOverlay<Item>,
): Item[] {
  const candidates = new Map(predicted);
  for (const [id, { item, sequence }] of known) {
    if (item && sequence > list.sequence && !candidates.has(id)) candidates.set(id, item);
  }
  list.items.forEach(({ id }) => candidates.delete(id));
  return [...candidates.values()];
}

/** Returns `list` as the server would send it after the newer responses and the queued writes. */
export function mergeList<Item extends VersionedItem>(
  list: ServerList<Item>,
  overlay: ItemOverlay<Item>,
  { matches, compare }: ListRules<Item>,
): MergedList<Item> {
  const items: Item[] = [];
  const lastItem = list.hasNextPage ? list.items.at(-1) : undefined;
  const movedItems = findUnlistedItems(list, overlay).filter(
    (item) => matches(item) && (lastItem === undefined || compare(item, lastItem) <= 0),
  );
  // An item that moved between two page requests is in both pages.
  const listedItems = new Map(list.items.map((item) => [item.id, item]));
  for (const listedItem of listedItems.values()) {
    const item = applyOverlay(listedItem, overlay);
    // A listed item that the rules do not match shows that the server matches more than they do.
    if (item === null || (item !== listedItem && !matches(item) && matches(listedItem))) continue;
    (item === listedItem || compare(item, listedItem) === 0 ? items : movedItems).push(item);
  }

  // Unchanged items keep the server's order, whose collation the app cannot reproduce.
  const merged: Item[] = [];
  movedItems.sort((a, b) => compare(b, a));
  for (const item of items) {
    for (let next = movedItems.at(-1); next && compare(next, item) < 0; next = movedItems.at(-1)) {
      merged.push(next);
      movedItems.pop();
    }
    merged.push(item);
  }
  merged.push(...movedItems.reverse());
  return { items: merged, totalCount: list.totalCount + merged.length - listedItems.size };
}
