import type { Schemas } from '../api/types';
import { api } from './base';

type Deadline = Schemas['DeadlineRead'];

interface DeadlineQuery {
  taxForm: Schemas['TaxForm'];
  taxYear: number;
  fiscalYearEndMonth: number;
  quarter: number | null;
}

export const deadlinesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getDeadline: build.query<Deadline, DeadlineQuery>({
      query: (params) => ({ url: '/deadlines', params }),
      // A deadline never changes. The tag makes a failed request repeat on reconnecting.
      providesTags: (result) => (result ? [] : ['Template']),
    }),
  }),
});

export const { useGetDeadlineQuery } = deadlinesApi;
