import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { isNotFoundError } from '../../api/apiError';
import type { Client } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { Notice } from '../../components/Notice';
import { PendingMark } from '../../components/PendingMark';
import { PendingScreen } from '../../components/PendingScreen';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useClient } from '../../offline/clients/clientHooks';
import { useThread } from '../../offline/messages/threadHooks';
import { useWriteState } from '../../offline/queueHooks';
import { spacing } from '../../theme/metrics';
import { ThreadRow } from '../messages/ThreadRow';
import { NotSavedNotice } from '../notSaved/NotSavedNotice';
import { ClientSchedulesSection } from '../schedules/ClientSchedulesSection';
import { InviteSheet } from '../team/InviteSheet';
import { ClientContactCard } from './ClientContactCard';
import { ClientJobsSection } from './ClientJobsSection';
import { ClientMenu } from './ClientMenu';
import { ClientQuickActions } from './ClientQuickActions';
import { describeClient } from './describeClient';
import type { ClientRouteParams } from './routeParams';
import { useArchiveClient } from './useArchiveClient';
import { useClientJobs } from './useClientJobs';

function ClientHeading({ client }: { client: Client }): ReactElement {
  const writeState = useWriteState(client.id);
  return (
    <View style={styles.heading}>
      <Avatar name={client.name} size="hero" />
      <Text variant="title" role="heading" align="center" style={styles.name}>
        {client.name}
      </Text>
      <Text variant="secondary" align="center">
        {describeClient(client)}
      </Text>
      {writeState === 'pending' && <PendingMark />}
    </View>
  );
}

function ClientDetail({
  client,
  onRefresh,
}: {
  client: Client;
  onRefresh(): Promise<void>;
}): ReactElement {
  const jobs = useClientJobs(client.id);
  const threadQuery = useThread(client.threadId);
  const setArchived = useArchiveClient(client);
  const [isInviting, setIsInviting] = useState(false);
  const openInvite = (): void => setIsInviting(true);

  return (
    <Screen
      actions={
        <ClientMenu
          client={client}
          hasJobs={client.jobCount + jobs.totalCount > 0}
          onInvite={openInvite}
        />
      }
      onRefresh={() => Promise.all([onRefresh(), jobs.refetch(), threadQuery.refetch()])}
    >
      <ClientHeading client={client} />
      <NotSavedNotice itemId={client.id} />
      {client.archived && (
        <Notice
          tone="neutral"
          title="Archived"
          message="Hidden from your client list."
          action={{ label: 'Restore', onPress: () => void setArchived(false) }}
        />
      )}
      <ClientQuickActions client={client} />
      <ClientContactCard client={client} onInvite={openInvite} />
      <ClientJobsSection client={client} jobs={jobs} />
      <ClientSchedulesSection clientId={client.id} />
      <SectionHeader title="Threads" />
      <QueryContent
        data={threadQuery.thread}
        error={threadQuery.error}
        onRetry={threadQuery.refetch}
        skeleton={<Skeleton rowCount={1} />}
      >
        {(thread) => <ThreadRow thread={thread} title="Client thread" />}
      </QueryContent>
      <InviteSheet
        visible={isInviting}
        clientId={client.id}
        defaultEmail={client.portalState === 'none' ? client.email : null}
        onClose={() => setIsInviting(false)}
      />
    </Screen>
  );
}

export function ClientDetailScreen({
  route,
}: StaticScreenProps<ClientRouteParams['ClientDetail']>): ReactElement {
  const { client, error, refetch } = useClient(route.params.clientId);
  if (client && !isNotFoundError(error))
    return <ClientDetail client={client} onRefresh={refetch} />;
  return <PendingScreen title="Client" error={error} onRetry={refetch} />;
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: 2, paddingBottom: spacing.xs },
  name: { marginTop: spacing.sm },
});
