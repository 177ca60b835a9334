import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Job } from '../../api/types';
import { Card } from '../../components/Card';
import { Columns } from '../../components/Columns';
import { JOB_STATUS_APPEARANCE } from '../../components/jobAppearance';
import { PendingMark } from '../../components/PendingMark';
import { StepBar } from '../../components/StepBar';
import { Text } from '../../components/Text';
import { formatCount } from '../../domain/plural';
import { spacing } from '../../theme/metrics';
import { DueDateField } from './DueDateField';
import { PersonField } from './PersonField';
import { StatusMenu } from './StatusMenu';
import { useVisibleWriteState } from './useVisibleWriteState';

export function JobSummaryCard({ job }: { job: Job }): ReactElement {
  const isPending = useVisibleWriteState(job.id) === 'pending';
  const doneCount = job.steps.filter(({ doneAt }) => doneAt).length;
  return (
    <Card variant="summary">
      <View style={styles.row}>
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
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  stepCount: { flexGrow: 1 },
});
