import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import type { Job } from '../../api/types';
import { CALENDAR_YEAR_END_MONTH } from '../../domain/taxPeriods';
import { useClient } from '../../offline/clients/clientHooks';
import { DueDateField, type DueDateValues } from './DueDateField';
import { useDeadline } from './useDeadline';

/** A job that is due on its federal deadline follows a new form, year or quarter to the new one. */
export function EditDueDateField({ job }: { job: Job }): ReactElement {
  const { values, initialValues } = useFormikContext<DueDateValues>();
  const { client } = useClient(job.clientId ?? undefined);
  const fiscalYearEndMonth = job.clientId ? client?.fiscalYearEndMonth : CALENDAR_YEAR_END_MONTH;
  const isExtended = job.originalDueDate !== null;
  const { federalDate } = useDeadline(initialValues, fiscalYearEndMonth, isExtended);
  const savedDate = initialValues.dueDate ?? undefined;
  const followsDeadline = savedDate === federalDate && values.taxForm !== null;

  return (
    <DueDateField
      fiscalYearEndMonth={fiscalYearEndMonth}
      isExtended={isExtended}
      savedDate={followsDeadline ? undefined : savedDate}
    />
  );
}
