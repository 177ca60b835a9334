import type { FormikErrors } from 'formik';
import type { ReactElement } from 'react';

import { DateField } from '../../components/form/DateField';
import { FormSheet } from '../../components/FormSheet';
import { useToday } from '../../redux/clock';
import type { DueRange } from './refinements';

interface DueRangeSheetProps {
  visible: boolean;
  range: DueRange | null;
  onApply(range: DueRange | null): void;
  onClose(): void;
}

function validateRange({ from, to }: DueRange): FormikErrors<DueRange> {
  return from && to && to < from ? { to: 'Choose a date on or after the first one.' } : {};
}

export function DueRangeSheet({
  visible,
  range,
  onApply,
  onClose,
}: DueRangeSheetProps): ReactElement {
  const today = useToday();
  return (
    <FormSheet<DueRange>
      visible={visible}
      onClose={onClose}
      title="Due between"
      submitLabel="Apply dates"
      initialValues={range ?? { from: null, to: null }}
      validate={validateRange}
      onSubmit={(values) => {
        onApply(values.from || values.to ? values : null);
        onClose();
      }}
    >
      <DateField name="from" label="From" placeholder="Any date" today={today} clearable />
      <DateField name="to" label="Through" placeholder="Any date" today={today} clearable />
    </FormSheet>
  );
}
