import type { ReactElement } from 'react';

import type { Job, Step } from '../../api/types';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { playSelectionHaptic } from '../../components/haptics';
import { predictReopenedSteps } from '../../domain/jobRules';
import { setStepDone } from '../../offline/jobs/jobWrites';
import { useQueuedWrite } from '../../offline/useWrite';
import { StepSummaryList } from './StepSummaryList';
import { useActor } from './useActor';

interface UntickStepSheetProps {
  job: Job;
  step: Step;
  onClose(): void;
}

export function UntickStepSheet({ job, step, onClose }: UntickStepSheetProps): ReactElement {
  const actor = useActor();
  const queueStep = useQueuedWrite(setStepDone);
  const change = { stepId: step.id, done: false };
  const reopenedSteps = predictReopenedSteps(job, { type: 'setStepDone', ...change }, actor);
  const sentences = [
    job.status === 'complete' ? 'This reopens the job.' : 'It goes back on the to-do list.',
    reopenedSteps.length > 1 && 'Every sign-off after it is cleared and has to be given again.',
  ];

  return (
    <ConfirmSheet
      visible
      onClose={onClose}
      title={step.needsReview ? 'Withdraw your approval?' : 'Untick this step?'}
      message={sentences.filter(Boolean).join(' ')}
      confirmLabel={step.needsReview ? 'Withdraw approval' : 'Untick step'}
      onConfirm={() => {
        onClose();
        playSelectionHaptic();
        return queueStep({ job, ...change });
      }}
    >
      <StepSummaryList steps={reopenedSteps} />
    </ConfirmSheet>
  );
}
