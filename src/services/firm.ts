import type { Page, Schemas } from '../api/types';
import { storeAccount } from './account';
import { api, JOB_DEPENDENT_TAGS } from './base';

export type TimeZone = Schemas['TimeZoneRead'];

// Deleting a firm with 50,000 jobs takes about as long as the default timeout.
const DELETION_TIMEOUT_MS = 120_000;

export const {
  useCreateFirmMutation,
  useUpdateFirmMutation,
  useDeleteFirmMutation,
  useListTimeZonesQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    createFirm: build.mutation<Schemas['SessionRead'], Schemas['FirmCreate']>({
      query: (data) => ({ url: '/firms', method: 'POST', data }),
    }),
    updateFirm: build.mutation<Schemas['AccountRead'], Schemas['FirmUpdate']>({
      query: (data) => ({ url: '/firm', method: 'PATCH', data }),
      // The time zone decides which jobs are overdue.
      invalidatesTags: (_result, _error, { timeZone }) => (timeZone ? JOB_DEPENDENT_TAGS : []),
      onQueryStarted: storeAccount,
    }),
    deleteFirm: build.mutation<void, Schemas['FirmDeletion']>({
      query: (data) => ({
        url: '/firm/delete',
        method: 'POST',
        data,
        timeout: DELETION_TIMEOUT_MS,
      }),
    }),
    listTimeZones: build.query<TimeZone[], void>({
      query: () => ({ url: '/time-zones' }),
      transformResponse: (page: Page<TimeZone>) => page.items,
      extraOptions: { isSaved: false },
    }),
  }),
});
