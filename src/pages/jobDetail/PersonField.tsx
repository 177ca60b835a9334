import { type ReactElement, useState } from 'react';

import { describeErrorCode } from '../../api/errorWording';
import type { Job } from '../../api/types';
import type { Option } from '../../components/OptionRow';
import { OptionSheet } from '../../components/OptionSheet';
import { formatDuration } from '../../domain/duration';
import { findPeopleRefusal, isReviewerLocked, type People } from '../../domain/jobPeople';
import { getFirstName } from '../../domain/names';
import { formatCount } from '../../domain/plural';
import { useStaffMembers } from '../../services/members';
import { SummaryField } from './SummaryField';
import { useActor } from './useActor';
import { useJobUpdate } from './useJobUpdate';
import { useNames } from './useNames';

interface PersonFieldProps {
  job: Job;
  field: keyof People;
}

export function PersonField({ job, field }: PersonFieldProps): ReactElement {
  const actor = useActor();
  const { getFullName } = useNames();
  const { members, activeMembers } = useStaffMembers();
  const saveChanges = useJobUpdate(job);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isReviewer = field === 'reviewerUid';
  const label = isReviewer ? 'Reviewer' : 'Assignee';
  const currentUid = job[field];
  const name = currentUid ? getFullName(currentUid) : 'None';
  const reviewStepCount = job.steps.filter(({ needsReview }) => needsReview).length;
  const isLocked = isReviewer && isReviewerLocked(job, actor);
  const isCurrentDisabled = members?.some(({ uid, active }) => uid === currentUid && !active);
  const budgetMinutes = isReviewer ? null : job.budgetMinutes;
  const isOverBudget = budgetMinutes !== null && job.loggedMinutes > budgetMinutes;

  function getCaption(): string | undefined {
    if (isCurrentDisabled) return 'Disabled';
    if (budgetMinutes !== null) {
      return `${formatDuration(job.loggedMinutes)} of ${formatDuration(budgetMinutes)}`;
    }
    if (currentUid === actor.uid) return 'You';
    return isReviewer && reviewStepCount > 0
      ? formatCount(reviewStepCount, 'review step')
      : undefined;
  }

  function buildOption(uid: string | null): Option<string | null> {
    const refusal = findPeopleRefusal(job, { [field]: uid }, actor);
    return {
      value: uid,
      label: uid ? getFullName(uid) : 'No reviewer',
      description: uid === actor.uid ? 'You' : undefined,
      disabledReason: refusal ? describeErrorCode(refusal) : undefined,
    };
  }

  function selectPerson(uid: string | null): void {
    if (uid === currentUid) return;
    const message = uid
      ? `${getFullName(uid)} is now the ${label.toLowerCase()}`
      : 'Reviewer removed';
    const inverseChanges = { [field]: currentUid };
    const isReversible =
      !isCurrentDisabled && !findPeopleRefusal({ ...job, [field]: uid }, inverseChanges, actor);
    void saveChanges({ [field]: uid }, message, isReversible ? inverseChanges : undefined);
  }

  const activeUids = activeMembers.map(({ uid }) => uid);
  const selectableUids = isReviewer && reviewStepCount === 0 ? [...activeUids, null] : activeUids;

  return (
    <>
      <SummaryField
        label={label}
        value={name}
        shortValue={getFirstName(name)}
        caption={getCaption()}
        captionColor={isCurrentDisabled || isOverBudget ? 'danger' : undefined}
        disabled={job.status === 'cancelled'}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          visible
          onClose={() => setIsSheetOpen(false)}
          title={label}
          subtitle={isLocked ? describeErrorCode('reviewer_locked') : undefined}
          options={(isLocked ? [currentUid] : selectableUids).map(buildOption)}
          value={currentUid}
          onSelect={selectPerson}
        />
      )}
    </>
  );
}
