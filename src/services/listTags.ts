/**
 * Refetching a list requests every loaded page, one after another. A change to a single job
 * therefore invalidates short lists at once, and long ones later.
 */
import type { PagedData, Tag } from './base';

const MAX_SHORT_LIST_PAGE_COUNT = 2;

export const SHORT_LIST_TAGS = {
  jobs: { type: 'Job', id: 'shortList' },
  clients: { type: 'Client', id: 'shortList' },
} satisfies Record<string, Tag>;

export const LONG_LIST_TAGS = {
  jobs: { type: 'Job', id: 'longList' },
  clients: { type: 'Client', id: 'longList' },
} satisfies Record<string, Tag>;

export function getListTag(list: 'jobs' | 'clients', data: PagedData<unknown> | undefined): Tag {
  const isLong = data !== undefined && data.pages.length > MAX_SHORT_LIST_PAGE_COUNT;
  return (isLong ? LONG_LIST_TAGS : SHORT_LIST_TAGS)[list];
}
