import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { Mobile, UserAdd } from '../../components/icons';
import { QueryContent } from '../../components/QueryContent';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/Screen';
import { InviteSheet } from './InviteSheet';
import { MemberSections } from './MemberSections';
import type { TeamRouteParams } from './routeParams';
import { useMembersAndInvites } from './useMembersAndInvites';

export function PortalAccessScreen({
  route,
}: StaticScreenProps<TeamRouteParams['PortalAccess']>): ReactElement {
  const { clientId, clientName, email } = route.params;
  const { data, error, refetch } = useMembersAndInvites({ clientId });
  const [isInviting, setIsInviting] = useState(false);
  const openInviteSheet = (): void => setIsInviting(true);
  const members = data?.members.filter(({ deleted }) => !deleted) ?? [];
  const isEmpty = members.length === 0 && data?.invites.length === 0;
  return (
    <Screen
      title="Portal access"
      subtitle={clientName}
      actions={
        <RoundButton icon={UserAdd} label="Invite" variant="primary" onPress={openInviteSheet} />
      }
      onRefresh={refetch}
    >
      {isEmpty ? (
        <EmptyState
          icon={Mobile}
          title="Nobody has access yet"
          message="In the portal, a client follows their jobs, answers requests and messages you."
          action={{ label: 'Invite to portal', icon: UserAdd, onPress: openInviteSheet }}
        />
      ) : (
        <QueryContent data={data} error={error} onRetry={refetch}>
          {({ invites }) => <MemberSections members={members} invites={invites} />}
        </QueryContent>
      )}
      <InviteSheet
        visible={isInviting}
        onClose={() => setIsInviting(false)}
        clientId={clientId}
        defaultEmail={isEmpty ? email : undefined}
      />
    </Screen>
  );
}
