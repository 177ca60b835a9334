import type { ReactElement } from 'react';

import type { Job } from '../../api/types';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useJobUpdate } from './useJobUpdate';

interface CancelJobSheetProps {
  job: Job;
  onClose(): void;
}

export function CancelJobSheet({ job, onClose }: CancelJobSheetProps): ReactElement {
  const saveChanges = useJobUpdate(job);
  return (
    <ConfirmSheet
      visible
      onClose={onClose}
      destructive
      title="Cancel this job?"
      message="A cancelled job can’t be reopened or changed. Its steps, notes and logged time are kept."
      confirmLabel="Cancel job"
      cancelLabel="Keep job"
      onConfirm={() => {
        onClose();
        return saveChanges({ status: 'cancelled' }, 'Job cancelled');
      }}
    />
  );
}
