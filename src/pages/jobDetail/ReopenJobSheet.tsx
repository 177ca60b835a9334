import type { ReactElement } from 'react';

import type { Job } from '../../api/types';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { predictReopenedSteps } from '../../domain/jobRules';
import { StepSummaryList } from './StepSummaryList';
import { useActor } from './useActor';
import { useJobUpdate } from './useJobUpdate';

export function ReopenJobSheet({ job, onClose }: { job: Job; onClose(): void }): ReactElement {
  const actor = useActor();
  const saveChanges = useJobUpdate(job);
  const steps = predictReopenedSteps(job, { type: 'setStatus', status: 'inProgress' }, actor);
  return (
    <ConfirmSheet
      visible
      onClose={onClose}
      title="Reopen this job?"
      message="Reopening unticks:"
      confirmLabel="Reopen job"
      onConfirm={() => {
        onClose();
        return saveChanges({ status: 'inProgress' }, 'Job reopened');
      }}
    >
      <StepSummaryList steps={steps} />
    </ConfirmSheet>
  );
}
