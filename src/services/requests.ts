import type { CountedPage, Schemas } from '../api/types';
import { api, cursorPaging, type Cursor } from './base';

export type ClientRequest = Schemas['RequestRead'];

export interface RequestFilters {
  clientId?: string;
  jobId?: string;
}

const requestsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getOpenRequests: build.infiniteQuery<CountedPage<ClientRequest>, RequestFilters, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam }) => ({
        url: '/requests',
        params: { ...queryArg, state: 'open', cursor: pageParam },
      }),
      providesTags: ['Request'],
    }),
  }),
});

export const { useGetOpenRequestsInfiniteQuery } = requestsApi;

export function matchesRequestFilters(
  request: ClientRequest,
  { clientId = request.clientId, jobId }: RequestFilters,
): boolean {
  return request.clientId === clientId && (jobId === undefined || request.jobId === jobId);
}
