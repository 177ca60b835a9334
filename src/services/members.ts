import type { Member, Schemas } from '../api/types';
import { api } from './base';
import { fetchAllPages } from './fetchAllPages';

/** With `clientId`, a client's portal members or invites; without, the staff's. */
export interface MemberScope {
  clientId?: string;
}

export const { useListMembersQuery, useUpdateMemberMutation, useResetTwoStepMutation } =
  api.injectEndpoints({
    endpoints: (build) => ({
      listMembers: build.query<Member[], MemberScope>({
        queryFn: (scope, _api, _options, baseQuery) =>
          fetchAllPages<Member>(baseQuery, '/members', { ...scope }),
        providesTags: ['Member'],
      }),
      updateMember: build.mutation<Member, { uid: string; changes: Schemas['MemberUpdate'] }>({
        query: ({ uid, changes }) => ({ url: `/members/${uid}`, method: 'PATCH', data: changes }),
        invalidatesTags: ['Member', 'Me', 'Client', 'Report'],
      }),
      resetTwoStep: build.mutation<Member, string>({
        query: (uid) => ({ url: `/members/${uid}/reset-two-step`, method: 'POST' }),
        invalidatesTags: ['Member'],
      }),
    }),
  });

interface StaffMembers {
  /** Every staff member and admin, disabled ones too. Undefined until the first load. */
  members: Member[] | undefined;
  activeMembers: Member[];
  error: unknown;
  refetch(): unknown;
}

export function useStaffMembers(): StaffMembers {
  const { data: members, error, refetch } = useListMembersQuery({});
  const activeMembers = members?.filter(({ active }) => active) ?? [];
  return { members, activeMembers, error, refetch };
}

/** Returns a lookup of staff members' names by uid. */
export function useMemberName(): (uid: string | null) => string {
  const { members } = useStaffMembers();
  return (uid) => members?.find((member) => member.uid === uid)?.displayName ?? 'Someone';
}
