import type { ReactElement } from 'react';

import type { Job, Step } from '../../api/types';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { getEarlierSteps } from '../../domain/jobRules';
import { formatCount } from '../../domain/plural';
import { StepSummaryList } from './StepSummaryList';
import { useStepCompletion } from './useStepCompletion';

interface EarlyApprovalSheetProps {
  job: Job;
  step: Step;
  onClose(): void;
}

/** Confirms the approval of a review step that has open steps before it. */
export function EarlyApprovalSheet({ job, step, onClose }: EarlyApprovalSheetProps): ReactElement {
  const { approveWithEarlierSteps } = useStepCompletion(job);
  const openSteps = getEarlierSteps(job, step.id).filter(({ doneAt }) => !doneAt);
  return (
    <ConfirmSheet
      visible
      onClose={onClose}
      title="Approve with steps still open?"
      message="An approval covers all the work before it. Not ticked yet:"
      confirmLabel={`Mark ${formatCount(openSteps.length, 'earlier step')} done and approve`}
      onConfirm={() => {
        onClose();
        return approveWithEarlierSteps(step);
      }}
    >
      <StepSummaryList steps={openSteps} />
    </ConfirmSheet>
  );
}
