import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Job } from '../../api/types';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { CountBadge } from '../../components/CountBadge';
import { type Icon, Messages2, People, Repeat, TaskSquare, User } from '../../components/icons';
import { Text } from '../../components/Text';
import { useThread } from '../../offline/messages/threadHooks';
import { sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

export function JobLinks({ job }: { job: Job }): ReactElement {
  const { navigate } = useNavigation();
  const { id: jobId, status, clientId, clientThreadId, threadId, scheduleId } = job;
  return (
    <Columns minColumnWidth={134}>
      {clientThreadId && (
        <ThreadLinkCard label="Client thread" icon={Messages2} threadId={clientThreadId} />
      )}
      <ThreadLinkCard label="Team thread" icon={People} threadId={threadId} />
      {clientId && (
        <LinkCard
          label="Client details"
          icon={User}
          onPress={() => navigate('ClientDetail', { clientId })}
        />
      )}
      {status !== 'cancelled' && (
        <LinkCard
          label="Edit steps"
          icon={TaskSquare}
          onPress={() => navigate('EditJobSteps', { jobId })}
        />
      )}
      {scheduleId && (
        <LinkCard
          label="Recurring job"
          icon={Repeat}
          onPress={() => navigate('ScheduleEditor', { scheduleId })}
        />
      )}
    </Columns>
  );
}

interface LinkCardProps {
  label: string;
  icon: Icon;
  unreadCount?: number;
  onPress(): void;
}

function ThreadLinkCard({
  threadId,
  ...cardProps
}: Pick<LinkCardProps, 'label' | 'icon'> & { threadId: string }): ReactElement {
  const { navigate } = useNavigation();
  const { thread } = useThread(threadId);
  return (
    <LinkCard
      {...cardProps}
      unreadCount={thread?.unreadCount}
      onPress={() => navigate('Thread', { threadId })}
    />
  );
}

function LinkCard({
  label,
  icon: LinkIcon,
  unreadCount = 0,
  onPress,
}: LinkCardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Card
      label={unreadCount > 0 ? `${label}, ${unreadCount} unread` : label}
      onPress={onPress}
      style={styles.card}
    >
      <LinkIcon size={20} color={colors.accentText} />
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
      <View style={styles.badge}>
        <CountBadge count={unreadCount} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingRight: spacing.xs,
  },
  label: { flex: 1 },
  badge: { position: 'absolute', top: -spacing.xs, right: -spacing.xs },
});
