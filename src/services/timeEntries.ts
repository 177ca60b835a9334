import type { Job, Page, TimeEntry } from '../api/types';
import { api, cursorPaging, JOB_DEPENDENT_TAGS, MAX_PAGE_SIZE, type Cursor } from './base';

export interface DateRange {
  from: string;
  to: string;
}

export const timeEntriesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getJobTimeEntries: build.infiniteQuery<Page<TimeEntry>, string, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam }) => ({
        url: `/jobs/${queryArg}/time-entries`,
        params: { cursor: pageParam },
      }),
      providesTags: ['TimeEntry'],
    }),
    getMyTimeEntries: build.infiniteQuery<Page<TimeEntry>, DateRange, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam }) => ({
        url: '/time-entries',
        params: {
          dateFrom: queryArg.from,
          dateTo: queryArg.to,
          limit: MAX_PAGE_SIZE,
          cursor: pageParam,
        },
      }),
      providesTags: ['TimeEntry'],
    }),
    deleteTimeEntry: build.mutation<Job, { id: string }>({
      query: ({ id }) => ({ url: `/time-entries/${id}`, method: 'DELETE' }),
      invalidatesTags: JOB_DEPENDENT_TAGS,
    }),
  }),
});

export const { useDeleteTimeEntryMutation } = timeEntriesApi;
