import type { ReactElement } from 'react';

import { describeError } from '../../api/errorWording';
import type { Job } from '../../api/types';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/toast';
import { useScreenExit } from '../../components/useScreenExit';
import { formatDuration } from '../../domain/duration';
import { formatCount } from '../../domain/plural';
import { useOfflineReason } from '../../redux/connectivitySlice';
import { useDeleteJobMutation } from '../../services/jobs';

interface DeleteJobSheetProps {
  job: Job;
  onClose(): void;
  onCancelInstead(): void;
}

export function DeleteJobSheet({
  job,
  onClose,
  onCancelInstead,
}: DeleteJobSheetProps): ReactElement {
  const { closeScreen } = useScreenExit();
  const offlineReason = useOfflineReason('delete a job');
  const [deleteJob, { error }] = useDeleteJobMutation();
  const loggedTime =
    job.loggedMinutes > 0 ? `${formatDuration(job.loggedMinutes)} of logged time, ` : '';
  const steps = formatCount(job.steps.length, 'step');

  async function confirmDeletion(): Promise<void> {
    if ((await deleteJob(job.id)).error) return;
    onClose();
    closeScreen();
    showToast('Job deleted');
  }

  return (
    <ConfirmSheet
      visible
      onClose={onClose}
      destructive
      title="Delete this job?"
      message={`This permanently deletes ${loggedTime}${steps}, the notes and the team thread.`}
      confirmLabel="Delete job"
      cancelLabel="Keep job"
      disabledReason={offlineReason}
      errorMessage={error && describeError(error)}
      onConfirm={confirmDeletion}
    >
      {job.status !== 'cancelled' && (
        <Notice
          message="A cancelled job keeps its hours."
          action={{ label: 'Cancel instead', onPress: onCancelInstead }}
        />
      )}
    </ConfirmSheet>
  );
}
