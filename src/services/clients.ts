import type { Client, ClientFilters, CountedPage, Schemas } from '../api/types';
import { api, cursorPaging, MAX_PAGE_SIZE, type Cursor } from './base';
import { getListTag } from './listTags';

export const clientsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getClients: build.infiniteQuery<CountedPage<Client>, ClientFilters, Cursor>({
      infiniteQueryOptions: cursorPaging,
      query: ({ queryArg, pageParam }) => ({
        url: '/clients',
        params: {
          ...queryArg,
          // The largest page, so that most firms have all their clients cached for offline search.
          // A search online shows its matches sooner with the default page.
          limit: queryArg.search ? undefined : MAX_PAGE_SIZE,
          cursor: pageParam,
        },
      }),
      providesTags: (data) => [getListTag('clients', data)],
    }),
    getClient: build.query<Client, string>({
      query: (clientId) => ({ url: `/clients/${clientId}` }),
      providesTags: (_data, _error, id) => [{ type: 'Client', id }],
    }),
    getClientDeletionImpact: build.query<Schemas['ClientDeletionImpact'], string>({
      query: (clientId) => ({ url: `/clients/${clientId}/deletion-impact` }),
      keepUnusedDataFor: 0,
      extraOptions: { isSaved: false },
    }),
    deleteClient: build.mutation<void, string>({
      query: (clientId) => ({ url: `/clients/${clientId}`, method: 'DELETE' }),
      invalidatesTags: ['Client', 'Thread', 'Request', 'Invite', 'Schedule'],
    }),
  }),
});

export const { useGetClientDeletionImpactQuery, useDeleteClientMutation } = clientsApi;
