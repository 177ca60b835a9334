import { useFormikContext } from 'formik';
import { type ReactElement, useEffect } from 'react';
import { object, string } from 'yup';

import type { Job } from '../../api/types';
import { DateField } from '../../components/form/DateField';
import { withFormErrors } from '../../components/form/withFormErrors';
import { FormSheet } from '../../components/FormSheet';
import { Notice } from '../../components/Notice';
import { showToast } from '../../components/toast';
import { addDays, formatDate } from '../../domain/calendarDate';
import { CALENDAR_YEAR_END_MONTH } from '../../domain/taxPeriods';
import { useClient } from '../../offline/clients/clientHooks';
import { extendJob, removeExtension } from '../../offline/jobs/jobWrites';
import { useFormWrite, useQueuedWrite } from '../../offline/useWrite';
import { useToday } from '../../redux/clock';
import { DEADLINE_UNAVAILABLE_HINT, useDeadline } from '../jobEditor/useDeadline';

interface ExtendJobSheetProps {
  job: Job;
  onClose(): void;
}

interface ExtensionValues {
  dueDate: string;
}

const INITIAL_VALUES: ExtensionValues = { dueDate: '' };
const extensionSchema = object({ dueDate: string().required('Choose the extended due date.') });

function ExtendedDateField({ job }: { job: Job }): ReactElement {
  const today = useToday();
  const { values, resetForm } = useFormikContext<ExtensionValues>();
  const { client } = useClient(job.clientId ?? undefined);
  const fiscalYearEndMonth = job.clientId ? client?.fiscalYearEndMonth : CALENDAR_YEAR_END_MONTH;
  const { federalDate: extendedDate, isUnavailable } = useDeadline(job, fiscalYearEndMonth, true);
  const unavailableHint = isUnavailable ? DEADLINE_UNAVAILABLE_HINT : undefined;
  const isFederal = values.dueDate === extendedDate;

  // A reset keeps the form pristine, so closing the sheet does not ask about a suggested date.
  useEffect(() => {
    if (extendedDate && extendedDate > job.dueDate && values.dueDate === '') {
      resetForm({ values: { dueDate: extendedDate } });
    }
  }, [extendedDate, job.dueDate, resetForm, values.dueDate]);

  return (
    <DateField
      name="dueDate"
      label="Extended due date"
      today={today}
      minimumDate={addDays(job.dueDate, 1)}
      hint={isFederal ? `Automatic extension for Form ${job.taxForm}` : unavailableHint}
      hintTone={isFederal ? 'success' : undefined}
    />
  );
}

export function ExtendJobSheet({ job, onClose }: ExtendJobSheetProps): ReactElement {
  const saveExtension = useFormWrite(extendJob);
  const undoExtension = useQueuedWrite(removeExtension);

  async function submitExtension(body: ExtensionValues): Promise<void> {
    await saveExtension({ job, body });
    showToast(`Extended to ${formatDate(body.dueDate)}`, {
      onUndo: () => void undoExtension({ job }),
    });
    onClose();
  }

  return (
    <FormSheet
      visible
      title="File extension"
      subtitle={job.clientName ?? job.title}
      submitLabel="Extend due date"
      initialValues={INITIAL_VALUES}
      validationSchema={extensionSchema}
      onSubmit={withFormErrors(submitExtension)}
      onClose={onClose}
    >
      <ExtendedDateField job={job} />
      <Notice
        tone="neutral"
        message={`The original date, ${formatDate(job.originalDueDate ?? job.dueDate)}, stays on the job. Nothing is sent to the IRS.`}
      />
    </FormSheet>
  );
}
