import type { Dispatch } from '@reduxjs/toolkit';
import type { Schemas } from '../api/types';
import { createProfile, profileReceived } from '../redux/sessionSlice';
import { api } from './base';

type Account = Schemas['AccountRead'];

/** The `onQueryStarted` of an endpoint that answers with the signed-in member and their firm. */
export async function storeAccount(
  _argument: unknown,
  { dispatch, queryFulfilled }: { dispatch: Dispatch; queryFulfilled: Promise<{ data: Account }> },
): Promise<void> {
  const response = await queryFulfilled.catch(() => null);
  if (response) dispatch(profileReceived(createProfile(response.data)));
}

export const { useUpdateProfileMutation, useDeleteAccountMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    updateProfile: build.mutation<Account, Schemas['ProfileUpdate']>({
      query: (data) => ({ url: '/me', method: 'PATCH', data }),
      invalidatesTags: ['Member'],
      onQueryStarted: storeAccount,
    }),
    deleteAccount: build.mutation<void, Schemas['PasswordConfirmation']>({
      query: (data) => ({ url: '/me/delete', method: 'POST', data }),
    }),
  }),
});
