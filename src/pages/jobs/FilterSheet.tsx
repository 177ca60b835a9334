import { type ReactElement, useState } from 'react';

import {
  JOB_STATUS_APPEARANCE,
  JOB_STATUSES,
  JOB_TYPE_OPTIONS,
} from '../../components/jobAppearance';
import { MultiOptionSheet } from '../../components/MultiOptionSheet';
import { OptionSheet } from '../../components/OptionSheet';
import { isJobOpen } from '../../domain/jobDates';
import { listTaxYears } from '../../domain/taxPeriods';
import { useToday } from '../../redux/clock';
import { useStaffMembers } from '../../services/members';
import { DueRangeSheet } from './DueRangeSheet';
import { DUE_PRESET_LABELS, type DuePreset, type Refinements } from './refinements';
import type { FilterName } from './useFilterMenus';

interface FilterSheetProps {
  /** The filter whose choices are shown. */
  name: FilterName | null;
  refinements: Refinements;
  /** False for a list that is limited to open jobs. */
  offersClosedStatuses: boolean;
  onChange(changes: Partial<Refinements>): void;
  onClose(): void;
}

const STATUS_OPTIONS = JOB_STATUSES.map((value) => ({ value, ...JOB_STATUS_APPEARANCE[value] }));
const OPEN_STATUS_OPTIONS = STATUS_OPTIONS.filter(({ value }) => isJobOpen({ status: value }));

type DueOption = DuePreset | 'range' | null;

const DUE_OPTIONS: { value: DueOption; label: string }[] = [
  { value: null, label: 'Any date' },
  ...Object.entries(DUE_PRESET_LABELS).map(([value, label]) => ({
    value: value as DuePreset,
    label,
  })),
  { value: 'range', label: 'Choose dates' },
];

export function FilterSheet({
  name,
  refinements,
  offersClosedStatuses,
  onChange,
  onClose,
}: FilterSheetProps): ReactElement {
  const today = useToday();
  const { members = [] } = useStaffMembers();
  const [isChoosingRange, setIsChoosingRange] = useState(false);
  const { due } = refinements;
  const isRange = due !== null && typeof due === 'object';
  const yearOptions = listTaxYears(today).map((year) => ({ value: year, label: String(year) }));
  const memberOptions = members.map((member) => ({
    value: member.uid,
    label: member.displayName,
    description: member.active ? undefined : 'Disabled',
  }));

  return (
    <>
      <MultiOptionSheet
        visible={name === 'status'}
        onClose={onClose}
        title="Status"
        options={offersClosedStatuses ? STATUS_OPTIONS : OPEN_STATUS_OPTIONS}
        values={refinements.statuses}
        onChange={(statuses) => onChange({ statuses })}
      />
      <OptionSheet
        visible={name === 'type'}
        onClose={onClose}
        title="Job type"
        options={[
          { value: null, label: 'Any type' },
          ...JOB_TYPE_OPTIONS.map(({ value, label }) => ({ value, label })),
        ]}
        value={refinements.jobType}
        onSelect={(jobType) => onChange({ jobType })}
      />
      <OptionSheet
        visible={name === 'year'}
        onClose={onClose}
        title="Tax year"
        options={[{ value: null, label: 'Any year' }, ...yearOptions]}
        value={refinements.taxYear}
        onSelect={(taxYear) => onChange({ taxYear })}
      />
      <OptionSheet
        visible={name === 'assignee'}
        onClose={onClose}
        title="Assignee"
        options={[{ value: null, label: 'Anyone' }, ...memberOptions]}
        value={refinements.assigneeUid}
        onSelect={(assigneeUid) => onChange({ assigneeUid })}
      />
      <OptionSheet<DueOption>
        visible={name === 'due'}
        onClose={onClose}
        title="Due date"
        options={DUE_OPTIONS}
        value={isRange ? 'range' : due}
        onSelect={(value) =>
          value === 'range' ? setIsChoosingRange(true) : onChange({ due: value })
        }
      />
      <DueRangeSheet
        visible={isChoosingRange}
        range={isRange ? due : null}
        onApply={(range) => onChange({ due: range })}
        onClose={() => setIsChoosingRange(false)}
      />
    </>
  );
}
