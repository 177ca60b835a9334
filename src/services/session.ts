import type { Schemas } from '../api/types';
import { createProfile, profileReceived } from '../redux/sessionSlice';
import { api } from './base';

export const sessionApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Screens read the result from the session slice, which is stored with the token. */
    getMe: build.query<Schemas['AccountRead'], void>({
      query: () => ({ url: '/me' }),
      providesTags: ['Me'],
      extraOptions: { isSaved: false },
      async onQueryStarted(_argument, { dispatch, queryFulfilled }) {
        const response = await queryFulfilled.catch(() => null);
        if (response) dispatch(profileReceived(createProfile(response.data)));
      },
    }),
  }),
});
