import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import { DateField } from '../../components/form/DateField';
import { TextField } from '../../components/form/TextField';
import { useJob } from '../../offline/jobs/jobHooks';
import { useToday } from '../../redux/clock';
import { BudgetMeter } from './BudgetMeter';
import { MinutesField } from './MinutesField';
import type { TimeEntryValues } from './timeEntryForm';

interface TimeEntryFieldsProps {
  jobId: string;
  /** The minutes of this entry that the job's total already includes. */
  savedMinutes?: number;
}

export function TimeEntryFields({ jobId, savedMinutes = 0 }: TimeEntryFieldsProps): ReactElement {
  const { values, isSubmitting } = useFormikContext<TimeEntryValues>();
  const today = useToday();
  const { job } = useJob(jobId);
  // While the form submits, the queued write has already put the entry in the job's total.
  const addedMinutes = isSubmitting ? 0 : (values.minutes || 0) - savedMinutes;

  return (
    <>
      <MinutesField />
      <DateField name="date" label="Date" today={today} maximumDate={today} />
      <TextField
        name="note"
        label="Note"
        placeholder="What did you work on?"
        returnKeyType="done"
      />
      {job && job.budgetMinutes !== null && (
        <BudgetMeter
          usedMinutes={job.loggedMinutes + addedMinutes}
          budgetMinutes={job.budgetMinutes}
        />
      )}
    </>
  );
}
