import { type ReactElement, useState } from 'react';

import type { TimeEntry } from '../../api/types';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { withFormErrors } from '../../components/form/withFormErrors';
import { FormSheet } from '../../components/FormSheet';
import { Trash } from '../../components/icons';
import { showResultToast } from '../../components/showResultToast';
import { showToast } from '../../components/toast';
import { formatDate } from '../../domain/calendarDate';
import { pickChangedFields } from '../../domain/changedFields';
import { formatDuration } from '../../domain/duration';
import { describeJob } from '../../offline/jobs/defineJobWrite';
import { useWriteState } from '../../offline/queueHooks';
import { updateTimeEntry } from '../../offline/timeEntries/timeEntryWrites';
import { useFormWrite } from '../../offline/useWrite';
import { useToday } from '../../redux/clock';
import { useOfflineReason } from '../../redux/connectivitySlice';
import { useDeleteTimeEntryMutation } from '../../services/timeEntries';
import { TimeEntryFields } from './TimeEntryFields';
import { timeEntrySchema, type TimeEntryValues } from './timeEntryForm';

interface EditTimeEntrySheetProps {
  entry: TimeEntry;
  onClose(): void;
}

export function EditTimeEntrySheet({ entry, onClose }: EditTimeEntrySheetProps): ReactElement {
  const today = useToday();
  const saveChanges = useFormWrite(updateTimeEntry);
  const [deleteEntry] = useDeleteTimeEntryMutation();
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);
  const offlineReason = useOfflineReason('delete this entry');
  const isPending = useWriteState(entry.id) === 'pending';

  async function submitChanges({ minutes, date, note }: TimeEntryValues): Promise<void> {
    const changes = pickChangedFields<TimeEntryValues>({ minutes, date, note: note.trim() }, entry);
    if (Object.keys(changes).length > 0) {
      await saveChanges({ entry, changes });
      showToast('Time entry updated');
    }
    onClose();
  }

  async function confirmDelete(): Promise<void> {
    if (await showResultToast(deleteEntry(entry).unwrap(), 'Time entry deleted')) onClose();
  }

  return (
    <>
      <FormSheet<TimeEntryValues>
        visible
        onClose={onClose}
        title="Edit time"
        subtitle={describeJob({ title: entry.jobTitle, clientName: entry.clientName })}
        submitLabel="Save"
        initialValues={{ minutes: entry.minutes, date: entry.date, note: entry.note }}
        validationSchema={timeEntrySchema}
        onSubmit={withFormErrors(submitChanges)}
      >
        <TimeEntryFields jobId={entry.jobId} savedMinutes={entry.minutes} />
        <Button
          label="Delete entry"
          variant="text"
          icon={Trash}
          onPress={() => setIsConfirmingDelete(true)}
        />
      </FormSheet>
      <ConfirmSheet
        visible={isConfirmingDelete}
        onClose={() => setIsConfirmingDelete(false)}
        title="Delete this entry?"
        message={`${formatDuration(entry.minutes)} on ${formatDate(entry.date, today)} will be removed from the job and from the hours report.`}
        confirmLabel="Delete"
        destructive
        disabledReason={offlineReason ?? (isPending ? 'This entry is still saving.' : undefined)}
        onConfirm={confirmDelete}
      />
    </>
  );
}
