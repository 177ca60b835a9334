import type { ReactElement, ReactNode } from 'react';

import { withFormErrors } from '../../components/form/withFormErrors';
import { FormSheet } from '../../components/FormSheet';
import { showToast } from '../../components/toast';
import { formatDuration } from '../../domain/duration';
import { createId } from '../../domain/ids';
import { describeJob, type JobReference } from '../../offline/jobs/defineJobWrite';
import { logTime } from '../../offline/timeEntries/timeEntryWrites';
import { useFormWrite } from '../../offline/useWrite';
import { useToday } from '../../redux/clock';
import { TimeEntryFields } from './TimeEntryFields';
import { timeEntrySchema, type TimeEntryValues } from './timeEntryForm';

const DEFAULT_MINUTES = 30;

interface LogTimeSheetProps {
  job: JobReference;
  onClose(): void;
  onLogged?(): void;
  entryId?: string;
  initialValues?: Partial<TimeEntryValues>;
  /** Shown above the fields. */
  notice?: ReactNode;
  /** Shown below the fields. */
  children?: ReactNode;
}

export function LogTimeSheet({
  job,
  onClose,
  onLogged,
  entryId,
  initialValues,
  notice,
  children,
}: LogTimeSheetProps): ReactElement {
  const today = useToday();
  const saveEntry = useFormWrite(logTime);

  async function submitEntry({ minutes, date, note }: TimeEntryValues): Promise<void> {
    await saveEntry({ job, id: entryId ?? createId(), minutes, date, note: note.trim() });
    showToast(`Logged ${formatDuration(minutes)}`);
    onClose();
    onLogged?.();
  }

  return (
    <FormSheet<TimeEntryValues>
      visible
      onClose={onClose}
      title="Log time"
      subtitle={describeJob(job)}
      submitLabel="Save"
      initialValues={{ minutes: DEFAULT_MINUTES, date: today, note: '', ...initialValues }}
      validationSchema={timeEntrySchema}
      onSubmit={withFormErrors(submitEntry)}
    >
      {notice}
      <TimeEntryFields jobId={job.id} />
      {children}
    </FormSheet>
  );
}
