import type { operations } from '../api/schema';
import type { Page, Schemas } from '../api/types';
import { api, cursorPaging, type Cursor } from './base';
import { addMessages, mergeNewestPage, type MessageHistory } from './messageHistory';

export type Thread = Schemas['ThreadRead'];
export type ThreadKind = Schemas['ThreadKind'];
export type UnreadCounts = Schemas['UnreadCounts'];
export type ThreadFilters = NonNullable<operations['list_threads']['parameters']['query']>;

export const threadsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getThreads: build.infiniteQuery<Page<Thread>, ThreadFilters, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam }) => ({
        url: '/threads',
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ['Thread'],
    }),
    getThread: build.query<Thread, string>({
      query: (threadId) => ({ url: `/threads/${threadId}` }),
      providesTags: ['Thread'],
    }),
    getUnreadCounts: build.query<UnreadCounts, void>({
      query: () => ({ url: '/threads/unread-counts' }),
      providesTags: ['Thread'],
    }),
    createThread: build.mutation<Thread, Required<Schemas['ThreadCreate']>>({
      query: (data) => ({
        url: '/threads',
        method: 'POST',
        data,
        headers: { 'Idempotency-Key': data.id },
      }),
      invalidatesTags: ['Thread'],
    }),
    getMessages: build.query<MessageHistory, string>({
      query: (threadId) => ({ url: `/threads/${threadId}/messages` }),
      merge: mergeNewestPage,
      providesTags: (_result, _error, id) => [{ type: 'Message', id }],
    }),
    // A mutation, because it extends the result of `getMessages` and has none of its own to cache.
    loadOlderMessages: build.mutation<MessageHistory, { threadId: string; beforeSequence: number }>(
      {
        query: ({ threadId, beforeSequence }) => ({
          url: `/threads/${threadId}/messages`,
          params: { beforeSequence },
        }),
        async onQueryStarted({ threadId, beforeSequence }, { dispatch, queryFulfilled }) {
          const page = await queryFulfilled.catch(() => undefined);
          dispatch(
            threadsApi.util.updateQueryData('getMessages', threadId, (history) =>
              page && history.items.at(-1)?.sequence === beforeSequence
                ? addMessages(history, page.data.items)
                : history,
            ),
          );
        },
      },
    ),
  }),
});

export const {
  useGetThreadsInfiniteQuery,
  useGetThreadQuery,
  useGetUnreadCountsQuery,
  useCreateThreadMutation,
  useGetMessagesQuery,
  useLoadOlderMessagesMutation,
} = threadsApi;
