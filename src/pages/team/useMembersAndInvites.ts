import type { Member } from '../../api/types';
import { useListInvitesQuery, type Invite } from '../../services/invites';
import { useListMembersQuery, type MemberScope } from '../../services/members';

interface MembersAndInvites {
  data: { members: Member[]; invites: Invite[] } | undefined;
  error: unknown;
  refetch(): Promise<unknown>;
}

// No event announces an accepted invite, so each visit asks the server.
const QUERY_OPTIONS = { refetchOnMountOrArgChange: true };

export function useMembersAndInvites(scope: MemberScope): MembersAndInvites {
  const members = useListMembersQuery(scope, QUERY_OPTIONS);
  const invites = useListInvitesQuery(scope, QUERY_OPTIONS);
  return {
    data: members.data && invites.data && { members: members.data, invites: invites.data },
    error: members.error ?? invites.error,
    refetch: () => Promise.all([members.refetch(), invites.refetch()]),
  };
}
