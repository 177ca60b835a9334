import type { Schemas } from '../api/types';
import { api } from './base';

export type Deadline = Schemas['DeadlineRead'];

export interface DeadlineQuery {
  taxForm: Schemas['TaxForm'];
  taxYear: number;
  fiscalYearEndMonth: number;
  quarter: number | null;
}

const deadlinesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getDeadline: build.query<Deadline, DeadlineQuery>({
      query: (params) => ({ url: '/deadlines', params }),
    }),
  }),
});

export const { useGetDeadlineQuery } = deadlinesApi;
