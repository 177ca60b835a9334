import type { JobFilters, Schemas } from '../api/types';
import { api, MAX_PAGE_SIZE } from './base';

/** A job as its client sees it. */
export type Engagement = Schemas['ClientJobRead'];

export const { useGetEngagementsQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    getEngagements: build.query<Engagement[], JobFilters>({
      query: (filters) => ({ url: '/jobs', params: { ...filters, limit: MAX_PAGE_SIZE } }),
      transformResponse: (page: Schemas['ClientJobPage']) => page.items,
      providesTags: ['Job'],
    }),
  }),
});
