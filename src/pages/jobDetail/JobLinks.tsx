import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Job } from '../../api/types';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { type Icon, Messages2, People, Repeat, TaskSquare, User } from '../../components/icons';
import { Text } from '../../components/Text';
import { sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

export function JobLinks({ job }: { job: Job }): ReactElement {
  const { navigate } = useNavigation();
  const { clientId, clientThreadId, threadId, scheduleId } = job;
  return (
    <Columns minColumnWidth={134}>
      {clientThreadId && (
        <LinkCard
          label="Client thread"
          icon={Messages2}
          onPress={() => navigate('Thread', { threadId: clientThreadId })}
        />
      )}
      <LinkCard
        label="Team thread"
        icon={People}
        onPress={() => navigate('Thread', { threadId })}
      />
      {clientId && (
        <LinkCard
          label="Client details"
          icon={User}
          onPress={() => navigate('ClientDetail', { clientId })}
        />
      )}
      {job.status !== 'cancelled' && (
        <LinkCard
          label="Edit steps"
          icon={TaskSquare}
          onPress={() => navigate('EditJobSteps', { jobId: job.id })}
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
  onPress(): void;
}

function LinkCard({ label, icon: LinkIcon, onPress }: LinkCardProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Card label={label} onPress={onPress} style={styles.card}>
      <LinkIcon size={20} color={colors.accentText} />
      <Text variant="label" style={styles.label}>
        {label}
      </Text>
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
});
