import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import type { Member } from '../../api/types';
import { FieldRow } from '../../components/form/FieldRow';
import { SelectField } from '../../components/form/SelectField';
import type { PeopleValues } from './peopleValues';

interface PeopleFieldsProps {
  members: Member[];
  /** Disables the reviewer field and says why. */
  reviewerLockedReason?: string;
}

const MAX_SHORT_NAME_LENGTH = 12;

/** Offers the active members, and a disabled one only while that member is the current value. */
function getOptions(
  members: Member[],
  currentUid: string | null,
): { value: string; label: string }[] {
  return members
    .filter(({ uid, active }) => active || uid === currentUid)
    .map(({ uid, active, displayName }) => ({
      value: uid,
      label: active ? displayName : `${displayName} (disabled)`,
    }));
}

export function PeopleFields({ members, reviewerLockedReason }: PeopleFieldsProps): ReactElement {
  const { assigneeUid, reviewerUid } = useFormikContext<PeopleValues>().values;
  const selfReviewHint = assigneeUid === reviewerUid ? 'Also the assignee' : undefined;
  // Any member counts, so that choosing one does not rearrange the form.
  const hasLongName = members.some(
    ({ active, displayName }) => active && displayName.length > MAX_SHORT_NAME_LENGTH,
  );
  return (
    <FieldRow hasLongValue={hasLongName}>
      <SelectField name="assigneeUid" label="Assignee" options={getOptions(members, assigneeUid)} />
      <SelectField
        name="reviewerUid"
        label="Reviewer"
        options={[...getOptions(members, reviewerUid), { value: null, label: 'None' }]}
        disabled={reviewerLockedReason !== undefined}
        hint={reviewerLockedReason ?? selfReviewHint}
      />
    </FieldRow>
  );
}
