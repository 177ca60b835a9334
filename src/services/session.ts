import type { Schemas } from '../api/types';
import { storeAccount } from './account';
import { api } from './base';

export const sessionApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Screens read the result from the session slice, which is stored with the token. */
    getMe: build.query<Schemas['AccountRead'], void>({
      query: () => ({ url: '/me' }),
      providesTags: ['Me'],
      extraOptions: { isSaved: false },
      onQueryStarted: storeAccount,
    }),
  }),
});
