import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Job } from '../../api/types';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { JOB_STATUS_APPEARANCE } from '../../components/jobAppearance';
import { PendingMark } from '../../components/PendingMark';
import { StepBar } from '../../components/StepBar';
import { Text } from '../../components/Text';
import { useIsCompact } from '../../components/useIsCompact';
import { formatCount } from '../../domain/plural';
import { spacing } from '../../theme/metrics';
import { DueDateField } from './DueDateField';
import { PersonField } from './PersonField';
import { StatusMenu } from './StatusMenu';
import { useVisibleWriteState } from './useVisibleWriteState';

export function JobSummaryCard({ job }: { job: Job }): ReactElement {
  const isPending = useVisibleWriteState(job.id) === 'pending';
  const doneCount = job.steps.filter(({ doneAt }) => doneAt).length;
  const isCompact = useIsCompact();
  // The pending mark must not wrap the line, which would move the steps after each tick.
  const totalText =
    isCompact && isPending ? job.steps.length : formatCount(job.steps.length, 'step');
  return (
    <Card variant="summary">
      <View style={styles.row}>
        <StatusMenu job={job} />
        {isPending && <PendingMark />}
        <Text variant="secondary" align="right" tabular style={styles.stepCount}>
          {doneCount} of {totalText}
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
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  stepCount: { flexGrow: 1 },
});
