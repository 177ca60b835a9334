import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Briefcase, Setting2, TickCircle } from '../../components/icons';
import { LinkedText } from '../../components/LinkedText';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/QueryContent';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { addDays } from '../../domain/calendarDate';
import { getFirstName } from '../../domain/names';
import { useOpenRequests } from '../../offline/messages/requestHooks';
import { useThreadList } from '../../offline/messages/threadHooks';
import { useToday } from '../../redux/clock';
import { useFirm, useMember } from '../../redux/sessionHooks';
import { useGetEngagementsQuery, type Engagement } from '../../services/engagements';
import { ThreadRow } from '../messages/ThreadRow';
import { RequestBadge } from '../requests/RequestBadge';
import { RequestButtons } from '../requests/RequestButtons';
import { useRequestSheets } from '../requests/useRequestSheets';
import { EngagementCard } from './EngagementCard';
import { FinishedEngagements } from './FinishedEngagements';

const FINISHED_DAY_COUNT = 365;

function RequestSection({
  requests,
  error,
  refetch,
  hasNextPage,
  fetchNextPage,
}: ReturnType<typeof useOpenRequests>): ReactElement {
  const { actions, sheets } = useRequestSheets();
  return (
    <>
      {requests === undefined && error !== undefined && (
        <Notice
          tone="danger"
          message="Couldn’t check for open requests."
          action={{ label: 'Retry', onPress: refetch }}
        />
      )}
      {Boolean(requests?.length) && <SectionHeader title="We need your answer" />}
      {requests?.map((request) => (
        <Card key={request.id} variant="summary">
          <View style={styles.badge}>
            <RequestBadge request={request} />
          </View>
          <View style={styles.question}>
            <Text variant="heading">
              <LinkedText text={request.question} />
            </Text>
            {request.jobTitle !== null && <Text variant="secondary">For {request.jobTitle}</Text>}
          </View>
          <RequestButtons request={request} actions={actions} />
        </Card>
      ))}
      {hasNextPage && <Button label="Show more requests" variant="text" onPress={fetchNextPage} />}
      {sheets}
    </>
  );
}

interface OpenEngagementsProps {
  engagements: Engagement[];
  hasCompletedWork: boolean;
}

function OpenEngagements({ engagements, hasCompletedWork }: OpenEngagementsProps): ReactElement {
  if (engagements.length === 0) {
    return hasCompletedWork ? (
      <EmptyState
        icon={TickCircle}
        tone="success"
        title="All done"
        message="We’ve finished your work for now. You’ll find it below."
      />
    ) : (
      <EmptyState
        icon={Briefcase}
        title="Nothing in progress"
        message="When we start work for you, you can follow it here."
      />
    );
  }
  return (
    <>
      {engagements.map((engagement) => (
        <EngagementCard key={engagement.id} engagement={engagement} />
      ))}
    </>
  );
}

export function ClientHomeScreen(): ReactElement {
  const navigation = useNavigation();
  const firstName = getFirstName(useMember().displayName);
  const requestQuery = useOpenRequests();
  const threadQuery = useThreadList({ kind: 'client' });
  const openQuery = useGetEngagementsQuery({ open: true });
  const finishedQuery = useGetEngagementsQuery({
    status: ['complete', 'cancelled'],
    dueFrom: addDays(useToday(), -FINISHED_DAY_COUNT),
  });
  const finishedEngagements = finishedQuery.data ?? [];
  const hasCompletedWork = finishedEngagements.some(({ status }) => status === 'complete');
  const queries = [requestQuery, threadQuery, openQuery, finishedQuery];

  return (
    <Screen
      variant="tab"
      title={`Hello, ${firstName}`}
      subtitle={useFirm().name}
      actions={
        <RoundButton
          icon={Setting2}
          label="Settings"
          onPress={() => navigation.navigate('Settings')}
        />
      }
      onRefresh={() => Promise.all(queries.map((query) => query.refetch()))}
    >
      <RequestSection {...requestQuery} />

      <SectionHeader title="Your engagements" />
      <QueryContent
        data={openQuery.data}
        error={openQuery.error}
        onRetry={openQuery.refetch}
        skeleton={<Skeleton rowCount={2} />}
      >
        {(engagements) => (
          <OpenEngagements engagements={engagements} hasCompletedWork={hasCompletedWork} />
        )}
      </QueryContent>

      <SectionHeader title="Messages" />
      <QueryContent
        data={threadQuery.threads}
        error={threadQuery.error}
        onRetry={threadQuery.refetch}
        skeleton={<Skeleton rowCount={1} />}
      >
        {(threads) => threads.map((thread) => <ThreadRow key={thread.id} thread={thread} />)}
      </QueryContent>

      <FinishedEngagements engagements={finishedEngagements} />
    </Screen>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'flex-start' }, question: { gap: 2 } });
