import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Card } from '../../components/Card';
import { ArrowRight2, MessageQuestion } from '../../components/icons';
import { List } from '../../components/List';
import { ScalePressable } from '../../components/ScalePressable';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { countDaysBetween, parseInstant } from '../../domain/calendarDate';
import { getFirmDate } from '../../domain/firmClock';
import { formatNumber } from '../../domain/number';
import { formatCount } from '../../domain/plural';
import { useOpenRequests } from '../../offline/messages/requestHooks';
import { useToday } from '../../redux/clock';
import { useFirm } from '../../redux/sessionHooks';
import type { ClientRequest } from '../../services/requests';
import { sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';
import { RequestBadge } from './RequestBadge';
import { RequestButtons } from './RequestButtons';
import { useRequestSheets, type RequestActions } from './useRequestSheets';

interface OpenRequestRowProps {
  request: ClientRequest;
  actions: RequestActions;
}

function OpenRequestRow({ request, actions }: OpenRequestRowProps): ReactElement {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const sentDate = getFirmDate(useFirm(), parseInstant(request.createdAt));
  const dayCount = countDaysBetween(sentDate, useToday());
  const waitText = dayCount > 0 ? `Waiting ${formatCount(dayCount, 'day')}` : 'Sent today';
  return (
    <Card>
      <ScalePressable
        label={`Open the thread with ${request.clientName}`}
        onPress={() => navigation.navigate('Thread', { threadId: request.threadId })}
        style={styles.client}
      >
        <Avatar name={request.clientName} />
        <View style={styles.clientTexts}>
          <Text variant="rowTitle" numberOfLines={2}>
            {request.clientName}
          </Text>
          <Text variant="secondary" numberOfLines={2}>
            {[request.jobTitle, request.authorName].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <ArrowRight2 size={18} color={colors.textSecondary} />
      </ScalePressable>
      <Text variant="bodyMedium" numberOfLines={4}>
        {request.question}
      </Text>
      <View style={styles.status}>
        <RequestBadge request={request} />
        <Text variant="secondary">{waitText}</Text>
      </View>
      <RequestButtons request={request} actions={actions} />
    </Card>
  );
}

export function OpenRequestsScreen(): ReactElement {
  const { requests, totalCount, ...query } = useOpenRequests();
  const { actions, sheets } = useRequestSheets();
  return (
    <Screen
      title="Open requests"
      subtitle={requests && `${formatNumber(totalCount)} waiting for an answer`}
      scrollable={false}
    >
      <List
        items={requests}
        renderItem={(request) => <OpenRequestRow request={request} actions={actions} />}
        keyExtractor={({ id }) => id}
        error={query.error}
        onRefresh={query.refetch}
        onEndReached={query.hasNextPage ? query.fetchNextPage : undefined}
        isLoadingNextPage={query.isFetchingNextPage}
        empty={{
          icon: MessageQuestion,
          tone: 'waiting',
          title: 'No open requests',
          message: 'Send a request from a client’s thread or from a job, and follow it here.',
        }}
      />
      {sheets}
    </Screen>
  );
}

const styles = StyleSheet.create({
  client: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  clientTexts: { flex: 1 },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
});
