import { string, type StringSchema } from 'yup';

import type { Member } from '../../api/types';
import { definePreference, usePreference } from '../../redux/preferencesSlice';
import { useMember } from '../../redux/sessionHooks';

export interface PeopleValues {
  assigneeUid: string;
  reviewerUid: string | null;
}

const lastReviewerPreference = definePreference<string | null>('lastReviewerUid', null);

/** Defaults to the caller as assignee, reviewed by their last reviewer or else by an admin. */
export function useDefaultPeople(
  members: Member[],
): [PeopleValues, (people: PeopleValues) => void] {
  const caller = useMember();
  const [lastReviewerUid, setLastReviewerUid] = usePreference(lastReviewerPreference);
  const colleagues = members.filter(({ uid, active }) => active && uid !== caller.uid);
  const isSolePractitioner = colleagues.length === 0;
  const reviewer = isSolePractitioner
    ? caller
    : (colleagues.find(({ uid }) => uid === lastReviewerUid) ??
      colleagues.find(({ role }) => role === 'admin'));
  return [
    { assigneeUid: caller.uid, reviewerUid: reviewer?.uid ?? null },
    ({ reviewerUid }) => setLastReviewerUid(reviewerUid),
  ];
}

/** Validates `reviewerUid` against the sibling values `assigneeUid` and `steps`. */
export function createReviewerSchema(
  isAdmin: boolean,
  previous?: PeopleValues,
): StringSchema<string | null | undefined> {
  return string()
    .nullable()
    .test('required', 'Choose who reviews this job.', (reviewerUid, { parent }) => {
      const steps: { needsReview: boolean }[] = parent.steps;
      return Boolean(reviewerUid) || !steps.some((step) => step.needsReview);
    })
    .test('selfReview', 'Choose someone other than the assignee.', (reviewerUid, { parent }) => {
      const wasSelfReview =
        previous?.assigneeUid === reviewerUid && previous?.reviewerUid === reviewerUid;
      return isAdmin || wasSelfReview || reviewerUid !== parent.assigneeUid;
    });
}
