import type { Page } from '../api/types';
import type { PagedData } from '../services/base';

export function isPagedData(data: unknown): data is PagedData<object> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

export function removeFromPages<Item extends { id: string }>(
  data: PagedData<Page<Item>>,
  id: string,
): PagedData<Page<Item>> {
  if (!data.pages.some((page) => page.items.some((item) => item.id === id))) return data;
  const pages = data.pages.map((page) => ({
    ...page,
    items: page.items.filter((item) => item.id !== id),
  }));
  return { ...data, pages };
}

/** Puts `item` first, in place of any item with its id. */
export function prependToPages<Item extends { id: string }>(
  data: PagedData<Page<Item>>,
  item: Item,
): PagedData<Page<Item>> {
  const pages = removeFromPages(data, item.id).pages.map((page, index) =>
    index === 0 ? { ...page, items: [item, ...page.items] } : page,
  );
  return { ...data, pages };
}
