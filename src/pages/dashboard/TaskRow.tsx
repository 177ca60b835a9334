import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Job, Step } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Checkbox } from '../../components/Checkbox';
import { PendingMark } from '../../components/PendingMark';
import { spacing } from '../../theme/metrics';
import { useStepCompletion } from '../jobDetail/useStepCompletion';
import { useVisibleWriteState } from '../jobDetail/useVisibleWriteState';
import { JobLinkRow } from './JobLinkRow';

interface TaskRowProps {
  job: Job;
  step: Step;
  isDone: boolean;
  onComplete(jobId: string): void;
}

export const TaskRow = memo(function TaskRow({
  job,
  step,
  isDone,
  onComplete,
}: TaskRowProps): ReactElement {
  const { completeSteps } = useStepCompletion(job);
  const writeState = useVisibleWriteState(job.id);

  function completeStep(): void {
    if (isDone) return;
    onComplete(job.id);
    void completeSteps([step]);
  }

  const trailingByState = {
    saved: step.needsReview ? <Badge label="Review" tone="info" /> : undefined,
    pending: <PendingMark />,
    notSaved: <Badge label="Not saved" tone="danger" />,
  };

  return (
    <View style={styles.task}>
      <Checkbox
        label={step.needsReview ? `Approve ${step.title}` : step.title}
        checked={isDone}
        tone={step.needsReview ? 'info' : undefined}
        onChange={completeStep}
      />
      <View style={styles.row}>
        <JobLinkRow
          jobId={job.id}
          title={step.title}
          captions={job.clientName === null ? [job.title] : [job.clientName, job.title]}
          trailing={trailingByState[writeState]}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  task: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  row: { flex: 1 },
});
