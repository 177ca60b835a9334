import { type ReactElement, useState } from 'react';

import type { Job, Step } from '../../api/types';
import { RowGroup } from '../../components/RowGroup';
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
  const currentStep = job.status === 'cancelled' ? undefined : getCurrentStep(job);

  function toggleStep(step: Step): void {
    const action = { type: 'setStepDone', stepId: step.id, done: true } as const;
    if (step.doneAt) {
      setConfirmation({ type: 'untick', step });
    } else if (findRefusal(job, action, actor) === 'earlier_steps_open') {
      setConfirmation({ type: 'approve', step });
    } else {
      void completeSteps([step]);
    }
  }

  return (
    <>
      {job.completedAt && <CompletionCard job={job} completedAt={job.completedAt} />}
      <RowGroup>
        {job.steps.map((step) => (
          <StepRow
            key={step.id}
            job={job}
            step={step}
            isCurrent={step === currentStep}
            onPress={() => toggleStep(step)}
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
