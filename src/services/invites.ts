import type { Schemas } from '../api/types';
import { api } from './base';
import { fetchAllPages } from './fetchAllPages';
import type { MemberScope } from './members';

export type Invite = Schemas['InviteRead'];

export const {
  useListInvitesQuery,
  useCreateInviteMutation,
  useResendInviteMutation,
  useRevokeInviteMutation,
  usePreviewInviteMutation,
  useAcceptInviteMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    listInvites: build.query<Invite[], MemberScope>({
      queryFn: (scope, _api, _options, baseQuery) =>
        fetchAllPages<Invite>(baseQuery, '/invites', { ...scope }),
      providesTags: ['Invite'],
    }),
    createInvite: build.mutation<Invite, Schemas['InviteCreate']>({
      query: (data) => ({ url: '/invites', method: 'POST', data }),
      invalidatesTags: ['Invite', 'Client'],
    }),
    resendInvite: build.mutation<Invite, string>({
      query: (id) => ({ url: `/invites/${id}/resend`, method: 'POST' }),
      invalidatesTags: ['Invite', 'Client'],
    }),
    revokeInvite: build.mutation<void, string>({
      query: (id) => ({ url: `/invites/${id}`, method: 'DELETE' }),
      invalidatesTags: ['Invite', 'Client'],
    }),
    previewInvite: build.mutation<Schemas['InvitePreview'], string>({
      query: (code) => ({ url: '/invites/preview', method: 'POST', data: { code } }),
    }),
    acceptInvite: build.mutation<Schemas['SessionRead'], Schemas['InviteAcceptance']>({
      query: (data) => ({ url: '/invites/accept', method: 'POST', data }),
    }),
  }),
});
