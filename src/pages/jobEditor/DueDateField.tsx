import { useFormikContext } from 'formik';
import { type ReactElement, useEffect } from 'react';

import { DateField } from '../../components/form/DateField';
import { Notice } from '../../components/Notice';
import { formatDate } from '../../domain/calendarDate';
import { useToday } from '../../redux/clock';
import { type Filing, useDeadline } from './useDeadline';

export interface DueDateValues extends Filing {
  dueDate: string | null;
  /** While false, `dueDate` follows the federal deadline. */
  isDueDateChosen: boolean;
}

interface DueDateFieldProps {
  /** The client's; undefined while it loads. */
  fiscalYearEndMonth: number | undefined;
  /** Compares the date with the extended deadline. */
  isExtended?: boolean;
}

const CALENDAR_YEAR_FORMS = ['941', '940', 'W-2', '1099-NEC'];

export function DueDateField({ fiscalYearEndMonth, isExtended }: DueDateFieldProps): ReactElement {
  const today = useToday();
  const { values, setFieldValue, setValues } = useFormikContext<DueDateValues>();
  const { dueDate, isDueDateChosen, taxForm } = values;
  const { deadline, isUnavailable } = useDeadline(values, fiscalYearEndMonth);
  const federalDate = (isExtended ? deadline?.extendedDueDate : deadline?.dueDate) ?? null;

  useEffect(() => {
    if (!isDueDateChosen && dueDate !== federalDate) void setFieldValue('dueDate', federalDate);
  }, [dueDate, federalDate, isDueDateChosen, setFieldValue]);

  const isFiscalYear = fiscalYearEndMonth !== 12 && !CALENDAR_YEAR_FORMS.includes(taxForm ?? '');
  const yearEnd = isFiscalYear ? ' and this client’s fiscal year' : '';
  const source = `${isExtended ? 'Extended' : 'Federal'} deadline for Form ${taxForm}${yearEnd}`;
  const isFederal = federalDate !== null && dueDate === federalDate;
  const unavailableHint = isUnavailable
    ? 'The federal deadline couldn’t be loaded. Choose the date yourself.'
    : undefined;

  return (
    <>
      <DateField
        name="dueDate"
        label="Due date"
        today={today}
        hint={isFederal ? source : unavailableHint}
        hintTone={isFederal ? 'success' : undefined}
        onChange={(date) => void setValues({ ...values, dueDate: date, isDueDateChosen: true })}
      />
      {federalDate && isDueDateChosen && !isFederal && (
        <Notice
          message={`${source}: ${formatDate(federalDate)}`}
          action={{
            label: 'Use it',
            onPress: () =>
              void setValues({ ...values, dueDate: federalDate, isDueDateChosen: false }),
          }}
        />
      )}
    </>
  );
}
