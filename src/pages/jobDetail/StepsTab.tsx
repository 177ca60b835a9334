import { type ReactElement, useState } from 'react';

import type { Job, Step } from '../../api/types';
import { RowGroup } from '../../components/RowGroup';
import { useLatestCallback } from '../../components/useLatestCallback';
import { getCurrentStep } from '../../domain/jobDates';
import { findRefusal } from '../../domain/jobRules';
import { CompletionCard } from './CompletionCard';
import { EarlyApprovalSheet } from './EarlyApprovalSheet';
import { StepRow } from './StepRow';
import { UntickStepSheet } from './UntickStepSheet';
import { useActor } from './useActor';
import { useStepCompletion } from './useStepCompletion';

export function StepsTab({ job }: { job: Job }): ReactElement {
  const actor = useActor();
  const { completeSteps } = useStepCompletion(job);
  const [confirmation, setConfirmation] = useState<{ type: 'untick' | 'approve'; step: Step }>();
  const closeConfirmation = (): void => setConfirmation(undefined);
  const isJobCancelled = job.status === 'cancelled';
  const currentStep = isJobCancelled ? undefined : getCurrentStep(job);

  const toggleStep = useLatestCallback((step: Step) => {
    const action = { type: 'setStepDone', stepId: step.id, done: true } as const;
    if (step.doneAt) {
      setConfirmation({ type: 'untick', step });
    } else if (findRefusal(job, action, actor) === 'earlier_steps_open') {
      setConfirmation({ type: 'approve', step });
    } else {
      void completeSteps([step]);
    }
  });

  return (
    <>
      {job.completedAt && <CompletionCard job={job} completedAt={job.completedAt} />}
      <RowGroup>
        {job.steps.map((step) => (
          <StepRow
            key={step.id}
            step={step}
            reviewerUid={job.reviewerUid}
            isCurrent={step === currentStep}
            isJobCancelled={isJobCancelled}
            onPress={toggleStep}
          />
        ))}
      </RowGroup>
      {confirmation?.type === 'untick' && (
        <UntickStepSheet job={job} step={confirmation.step} onClose={closeConfirmation} />
      )}
      {confirmation?.type === 'approve' && (
        <EarlyApprovalSheet job={job} step={confirmation.step} onClose={closeConfirmation} />
      )}
    </>
  );
}
