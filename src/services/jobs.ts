import type { CountedPage, Job, JobFilters, JobNote, Page, Schemas } from '../api/types';
import { api, cursorPaging, JOB_DEPENDENT_TAGS, type Cursor } from './base';
import { getListTag, SHORT_LIST_TAGS } from './listTags';

export const jobsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getJobs: build.infiniteQuery<CountedPage<Job>, JobFilters, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam }) => ({
        url: '/jobs',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: (data) => [getListTag('jobs', data)],
    }),
    countJobs: build.query<number, JobFilters>({
      query: (filters) => ({ url: '/jobs', params: { ...filters, limit: 1 } }),
      transformResponse: (page: CountedPage<Job>) => page.totalCount,
      providesTags: [SHORT_LIST_TAGS.jobs],
      keepUnusedDataFor: 0,
      extraOptions: { isSaved: false },
    }),
    getJob: build.query<Job, string>({
      query: (jobId) => ({ url: `/jobs/${jobId}` }),
      providesTags: (_data, _error, id) => [{ type: 'Job', id }],
    }),
    getJobNotes: build.infiniteQuery<Page<JobNote>, string, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam }) => ({
        url: `/jobs/${queryArg}/notes`,
        params: { cursor: pageParam },
      }),
      providesTags: (_data, _error, id) => [{ type: 'JobNote', id }],
    }),
    getJobActivity: build.infiniteQuery<Page<Schemas['ActivityRead']>, string, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam }) => ({
        url: `/jobs/${queryArg}/activity`,
        params: { cursor: pageParam },
      }),
      providesTags: (_data, _error, id) => [{ type: 'JobActivity', id }],
    }),
    deleteJob: build.mutation<void, string>({
      query: (jobId) => ({ url: `/jobs/${jobId}`, method: 'DELETE' }),
      invalidatesTags: [...JOB_DEPENDENT_TAGS, 'Thread'],
    }),
    deleteJobNote: build.mutation<Job, { jobId: string; noteId: string }>({
      query: ({ jobId, noteId }) => ({ url: `/jobs/${jobId}/notes/${noteId}`, method: 'DELETE' }),
      invalidatesTags: ['JobNote', 'JobActivity'],
    }),
  }),
});

export const {
  useCountJobsQuery,
  useGetJobActivityInfiniteQuery,
  useDeleteJobMutation,
  useDeleteJobNoteMutation,
} = jobsApi;
