import { useFormikContext } from 'formik';
import { type ReactElement, useEffect } from 'react';

import { DateField } from '../../components/form/DateField';
import { Notice } from '../../components/Notice';
import { formatDate } from '../../domain/calendarDate';
import { CALENDAR_YEAR_END_MONTH, describeFiscalYear } from '../../domain/taxPeriods';
import { useToday } from '../../redux/clock';
import { DEADLINE_UNAVAILABLE_HINT, type Filing, useDeadline } from './useDeadline';

export interface DueDateValues extends Filing {
  dueDate: string | null;
  /** While false, `dueDate` follows the default date. */
  isDueDateChosen: boolean;
}

interface DueDateFieldProps {
  /** The client's; undefined while it loads. */
  fiscalYearEndMonth: number | undefined;
  /** Compares the date with the extended deadline. */
  isExtended?: boolean;
  /** Replaces the federal deadline as the default date. */
  savedDate?: string;
}

export function DueDateField({
  fiscalYearEndMonth,
  isExtended,
  savedDate,
}: DueDateFieldProps): ReactElement {
  const today = useToday();
  const { values, setFieldValue, setValues } = useFormikContext<DueDateValues>();
  const { dueDate, isDueDateChosen, taxForm, taxYear } = values;
  const { federalDate, isUnavailable } = useDeadline(values, fiscalYearEndMonth, isExtended);
  const defaultDate = savedDate ?? federalDate;

  useEffect(() => {
    if (!isDueDateChosen && dueDate !== defaultDate) void setFieldValue('dueDate', defaultDate);
  }, [dueDate, defaultDate, isDueDateChosen, setFieldValue]);

  const fiscalYear =
    taxForm && describeFiscalYear(taxForm, taxYear, fiscalYearEndMonth ?? CALENDAR_YEAR_END_MONTH);
  const yearEnd = fiscalYear ? `, ${fiscalYear}` : '';
  const source = `${isExtended ? 'Extended' : 'Federal'} deadline for Form ${taxForm}${yearEnd}`;
  const isFederal = federalDate !== null && dueDate === federalDate;
  const unavailableHint = isUnavailable ? DEADLINE_UNAVAILABLE_HINT : undefined;
  const isOverridden = isDueDateChosen || savedDate !== undefined;
  const isLate = federalDate !== null && dueDate !== null && dueDate > federalDate;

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
      {federalDate && isOverridden && !isFederal && (
        <Notice
          tone={isLate ? 'danger' : 'info'}
          title={isLate ? 'This date is after the deadline' : undefined}
          message={`${source}: ${formatDate(federalDate)}`}
          action={{
            label: 'Use it',
            onPress: () =>
              void setValues({
                ...values,
                dueDate: federalDate,
                isDueDateChosen: federalDate !== defaultDate,
              }),
          }}
        />
      )}
    </>
  );
}
