import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { JobFilters } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { ScalePressable } from '../../components/ScalePressable';
import { Text } from '../../components/Text';
import { useHasLargeText } from '../../components/useHasLargeText';
import { formatDuration } from '../../domain/duration';
import { useToday } from '../../redux/clock';
import type { MemberWorkload } from '../../services/reports';
import { makeStyles } from '../../theme/makeStyles';
import { radii, spacing } from '../../theme/metrics';
import { buildDashboardFilters } from '../dashboard/dashboardFilters';

interface WorkloadCardProps {
  workload: MemberWorkload;
  /** The largest remaining budget in the firm, which fills the bar. */
  maxRemainingMinutes: number;
}

export function WorkloadCard({ workload, maxRemainingMinutes }: WorkloadCardProps): ReactElement {
  const navigation = useNavigation();
  const styles = useStyles();
  const today = useToday();
  const hasLargeText = useHasLargeText();
  const { uid, displayName, remainingBudgetMinutes } = workload;
  const { myOpen, dueSoon, overdue, myReviews } = buildDashboardFilters(uid, 'mine', today);
  const counts = [
    { label: 'Open', count: workload.openCount, filters: myOpen },
    { label: 'Due soon', count: workload.dueSoonCount, filters: dueSoon },
    { label: 'Overdue', count: workload.overdueCount, filters: overdue },
    { label: 'To review', count: workload.waitingForReviewCount, filters: myReviews },
  ];
  const budgetText =
    remainingBudgetMinutes > 0
      ? `${formatDuration(remainingBudgetMinutes)} of budget left`
      : 'No budgeted time ahead';

  function openJobs(label: string, filters: JobFilters): void {
    navigation.navigate('FilteredJobs', { title: `${label} · ${displayName}`, filters });
  }

  return (
    <Card variant="summary">
      <ScalePressable
        label={`${displayName}, ${budgetText}`}
        onPress={() => openJobs('Open', myOpen)}
        style={styles.header}
      >
        <Avatar name={displayName} size="medium" />
        <View style={styles.name}>
          <Text variant="rowTitle">{displayName}</Text>
          <Text variant="secondary">{budgetText}</Text>
        </View>
        {!workload.active && <Badge label="Disabled" tone="danger" />}
      </ScalePressable>
      <ProgressBar value={remainingBudgetMinutes / Math.max(maxRemainingMinutes, 1)} />
      <View style={styles.counts}>
        {counts.map(({ label, count, filters }) => (
          <ScalePressable
            key={label}
            label={`${displayName}, ${label}, ${count}`}
            onPress={() => openJobs(label, filters)}
            style={[styles.count, hasLargeText && styles.halfWidth]}
          >
            <Text
              variant="title"
              color={filters.overdue && count > 0 ? 'danger' : 'heading'}
              tabular
            >
              {count}
            </Text>
            <Text variant="caption" align="center">
              {label}
            </Text>
          </ScalePressable>
        ))}
      </View>
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
  counts: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  halfWidth: { flexBasis: '40%' },
  count: {
    flexGrow: 1,
    flexBasis: 56,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.tile,
    backgroundColor: colors.input,
  },
}));
