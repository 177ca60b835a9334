import { createApi, type BaseQueryFn, type InfiniteData } from '@reduxjs/toolkit/query/react';

import type { ApiError } from '../api/apiError';
import type { HttpRequest } from '../api/httpClient';
import type { Page } from '../api/types';
import type { AppDispatch } from '../store';
import { sendRequest } from './sendRequest';

export const TAG_TYPES = [
  'Me',
  'Member',
  'Invite',
  'Template',
  'Client',
  'Job',
  'JobNote',
  'JobActivity',
  'TimeEntry',
  'Dashboard',
  'Report',
  'Schedule',
  'Thread',
  'Message',
  'Request',
] as const;

export type TagType = (typeof TAG_TYPES)[number];

export type Tag = TagType | { type: TagType; id: string };

export const JOB_DEPENDENT_TAGS: TagType[] = [
  'Job',
  'JobNote',
  'JobActivity',
  'TimeEntry',
  'Dashboard',
  'Report',
  'Client',
];

export interface EndpointOptions {
  /** False keeps the query's responses out of the response cache on the device. */
  isSaved?: boolean;
}

// The options become the result's `meta`, where the response cache reads them.
const baseQuery: BaseQueryFn<
  HttpRequest,
  unknown,
  ApiError,
  EndpointOptions,
  EndpointOptions
> = async (request, { dispatch }, options) => {
  const result = await (dispatch as AppDispatch)(sendRequest(request));
  return { ...result, meta: options };
};

export const api = createApi({
  baseQuery,
  tagTypes: TAG_TYPES,
  // A screen that opens refetches data that is older than this many seconds.
  refetchOnMountOrArgChange: 30,
  endpoints: () => ({}),
});

/** The server's limit for the rows of one page. */
export const MAX_PAGE_SIZE = 200;

/** The page parameter of a list. The first page's is null, which axios leaves out. */
export type Cursor = string | null;

export type PagedData<PageT> = InfiniteData<PageT, Cursor>;

export const cursorPaging = {
  initialPageParam: null,
  getNextPageParam: (lastPage: Page<unknown>): Cursor => lastPage.nextCursor,
};

export function flattenPages<Item>(data: { pages: { items: Item[] }[] } | undefined): Item[] {
  return data?.pages.flatMap((page) => page.items) ?? [];
}
