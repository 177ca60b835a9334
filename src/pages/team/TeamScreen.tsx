import { useState, type ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { People, UserAdd } from '../../components/icons';
import { QueryContent } from '../../components/QueryContent';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/Screen';
import { formatCount } from '../../domain/plural';
import { InviteSheet } from './InviteSheet';
import { MemberSections } from './MemberSections';
import { useMembersAndInvites } from './useMembersAndInvites';

export function TeamScreen(): ReactElement {
  const { data, error, refetch } = useMembersAndInvites({});
  const [isInviting, setIsInviting] = useState(false);
  const openInviteSheet = (): void => setIsInviting(true);
  return (
    <Screen
      title="Team"
      subtitle={
        data && formatCount(data.members.filter(({ active }) => active).length, 'active member')
      }
      actions={
        <RoundButton icon={UserAdd} label="Invite" variant="primary" onPress={openInviteSheet} />
      }
      onRefresh={refetch}
    >
      <QueryContent data={data} error={error} onRetry={refetch}>
        {({ members, invites }) => (
          <>
            <MemberSections members={members} invites={invites} />
            {members.length === 1 && invites.length === 0 && (
              <EmptyState
                icon={People}
                title="It’s just you so far"
                message="Invite preparers and reviewers, and assign them jobs."
                action={{ label: 'Invite your team', icon: UserAdd, onPress: openInviteSheet }}
              />
            )}
          </>
        )}
      </QueryContent>
      <InviteSheet visible={isInviting} onClose={() => setIsInviting(false)} />
    </Screen>
  );
}
