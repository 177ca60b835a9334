import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Job } from '../../api/types';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { JOB_STATUS_APPEARANCE } from '../../components/jobAppearance';
import { PendingMark } from '../../components/PendingMark';
import { ProgressBar } from '../../components/ProgressBar';
import { StepBar } from '../../components/StepBar';
import { Text } from '../../components/Text';
import { formatDuration } from '../../domain/duration';
import { formatCount } from '../../domain/plural';
import { useWriteState } from '../../offline/queueHooks';
import { spacing } from '../../theme/metrics';
import { DueDateField } from './DueDateField';
import { PersonField } from './PersonField';
import { StatusMenu } from './StatusMenu';

export function JobSummaryCard({ job }: { job: Job }): ReactElement {
  const isPending = useWriteState(job.id) === 'pending';
  const doneCount = job.steps.filter(({ doneAt }) => doneAt).length;
  return (
    <Card variant="summary">
      <View style={[styles.row, styles.wrapping]}>
        <StatusMenu job={job} />
        {isPending && <PendingMark />}
        <Text variant="secondary" align="right" tabular style={styles.stepCount}>
          {doneCount} of {formatCount(job.steps.length, 'step')}
        </Text>
      </View>
      <StepBar
        doneCount={doneCount}
        stepCount={job.steps.length}
        tone={JOB_STATUS_APPEARANCE[job.status].tone}
      />
      <Columns minColumnWidth={72}>
        <DueDateField job={job} />
        <PersonField job={job} field="assigneeUid" />
        <PersonField job={job} field="reviewerUid" />
      </Columns>
      {job.budgetMinutes !== null && (
        <BudgetUse loggedMinutes={job.loggedMinutes} budgetMinutes={job.budgetMinutes} />
      )}
    </Card>
  );
}

interface BudgetUseProps {
  loggedMinutes: number;
  budgetMinutes: number;
}

function BudgetUse({ loggedMinutes, budgetMinutes }: BudgetUseProps): ReactElement {
  const isOverBudget = loggedMinutes > budgetMinutes;
  const budget = formatDuration(budgetMinutes);
  return (
    <View style={styles.row}>
      <View style={styles.budgetBar}>
        <ProgressBar
          value={loggedMinutes / budgetMinutes}
          tone={isOverBudget ? 'danger' : 'neutral'}
        />
      </View>
      <Text variant="caption" color={isOverBudget ? 'danger' : undefined} style={styles.budgetText}>
        {isOverBudget
          ? `${formatDuration(loggedMinutes - budgetMinutes)} over the ${budget} budget`
          : `${formatDuration(loggedMinutes)} of ${budget} budget`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  wrapping: { flexWrap: 'wrap' },
  stepCount: { flexGrow: 1 },
  budgetBar: { flex: 1, minWidth: '25%' },
  budgetText: { flexShrink: 1 },
});
