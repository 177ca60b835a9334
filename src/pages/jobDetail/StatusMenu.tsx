import { type ReactElement, useState } from 'react';

import type { Job, JobStatus } from '../../api/types';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { JOB_STATUS_APPEARANCE, JOB_STATUSES } from '../../components/jobAppearance';
import { JobStatusBadge } from '../../components/JobStatusBadge';
import type { Option } from '../../components/OptionRow';
import { OptionSheet } from '../../components/OptionSheet';
import { predictJob } from '../../domain/jobRules';
import { formatCount } from '../../domain/plural';
import { SendRequestSheet } from '../requests/SendRequestSheet';
import { CancelJobSheet } from './CancelJobSheet';
import { ReopenJobSheet } from './ReopenJobSheet';
import { getStatusChoice, type StatusChoice } from './statusChoices';
import { StepSummaryList } from './StepSummaryList';
import { useActor } from './useActor';
import { useClientRequests } from './useClientRequests';
import { useJobUpdate } from './useJobUpdate';
import { useNames } from './useNames';
import { useStepCompletion } from './useStepCompletion';

/** The status badge, its menu, and the confirmations that some statuses need. */
export function StatusMenu({ job }: { job: Job }): ReactElement {
  const actor = useActor();
  const { getShortName } = useNames();
  const requests = useClientRequests(job);
  const saveChanges = useJobUpdate(job);
  const { completeSteps } = useStepCompletion(job);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [choice, setChoice] = useState<StatusChoice | null>(null);
  const closeChoice = (): void => setChoice(null);
  const context = {
    actor,
    reviewerName: getShortName(job.reviewerUid),
    hasOpenRequest: requests.length > 0,
  };

  function selectStatus(status: JobStatus): void {
    if (status === job.status) return;
    const selectedChoice = getStatusChoice(job, status, context);
    if (selectedChoice.type !== 'set') {
      setChoice(selectedChoice);
      return;
    }
    const prediction = predictJob(job, { type: 'setStatus', status }, actor, job.updatedAt);
    void saveChanges({ status }, `Status set to ${JOB_STATUS_APPEARANCE[prediction.status].label}`);
  }

  function buildOption(status: JobStatus): Option<JobStatus> {
    const statusChoice = getStatusChoice(job, status, context);
    return {
      value: status,
      ...JOB_STATUS_APPEARANCE[status],
      description: statusChoice.description,
      disabledReason: statusChoice.type === 'refused' ? statusChoice.reason : undefined,
    };
  }

  return (
    <>
      <JobStatusBadge status={job.status} onPress={() => setIsMenuOpen(true)} />
      {isMenuOpen && (
        <OptionSheet
          visible
          onClose={() => setIsMenuOpen(false)}
          title="Status"
          options={JOB_STATUSES.map(buildOption)}
          value={job.status}
          onSelect={selectStatus}
        />
      )}
      {choice?.type === 'completeSteps' && (
        <ConfirmSheet
          visible
          onClose={closeChoice}
          title="Tick these steps?"
          message="A job’s status follows its steps. These will show as done by you."
          confirmLabel={`Mark ${formatCount(choice.steps.length, 'step')} done`}
          onConfirm={() => {
            closeChoice();
            return completeSteps(choice.steps);
          }}
        >
          <StepSummaryList steps={choice.steps} />
        </ConfirmSheet>
      )}
      {choice?.type === 'reopen' && <ReopenJobSheet job={job} onClose={closeChoice} />}
      <SendRequestSheet visible={choice?.type === 'sendRequest'} onClose={closeChoice} job={job} />
      {choice?.type === 'cancel' && <CancelJobSheet job={job} onClose={closeChoice} />}
    </>
  );
}
