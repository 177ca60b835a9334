import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Job, Step } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Checkbox } from '../../components/Checkbox';
import { playSuccessHaptic } from '../../components/haptics';
import { PendingMark } from '../../components/PendingMark';
import { Row } from '../../components/Row';
import { showToast } from '../../components/toast';
import { setStepDone } from '../../offline/jobs/jobWrites';
import { useWriteState } from '../../offline/queueHooks';
import { useQueuedWrite } from '../../offline/useWrite';
import { spacing } from '../../theme/metrics';

interface TaskRowProps {
  job: Job;
  step: Step;
  isDone: boolean;
  onComplete(): void;
}

export function TaskRow({ job, step, isDone, onComplete }: TaskRowProps): ReactElement {
  const navigation = useNavigation();
  const writeStepDone = useQueuedWrite(setStepDone);
  const writeState = useWriteState(job.id);

  async function completeStep(): Promise<void> {
    if (isDone) return;
    onComplete();
    const isQueued = await writeStepDone({ job, stepId: step.id, done: true });
    if (!isQueued) return;
    const isLastStep = job.steps.every((other) => other === step || other.doneAt !== null);
    if (isLastStep) playSuccessHaptic();
    showToast(
      isLastStep ? 'Job complete' : `${step.needsReview ? 'Approved' : 'Done'}: ${step.title}`,
      {
        onUndo: () => void writeStepDone({ job, stepId: step.id, done: false }),
      },
    );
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
        <Row
          title={step.title}
          subtitle={[job.clientName, job.title].filter(Boolean).join(' · ')}
          trailing={trailingByState[writeState]}
          onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  task: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  row: { flex: 1 },
});
