import { useFormikContext } from 'formik';
import { type ReactElement, useState } from 'react';

import { isNotFoundError } from '../../api/apiError';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Play, Trash } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { formatDuration } from '../../domain/duration';
import { roundToMinutes } from '../../domain/timer';
import { useJob } from '../../offline/jobs/jobHooks';
import { JobPickerSheet } from './JobPickerSheet';
import { LogTimeSheet } from './LogTimeSheet';
import { MAX_ENTRY_MINUTES, type TimeEntryValues } from './timeEntryForm';
import { useTimer } from './useTimer';

interface TimerSheetProps {
  onClose(): void;
  /** Called once the timer has been logged or discarded. */
  onFinished?(): void;
}

interface TimerActionsProps {
  onResume(note: string): void;
  onDiscard(): void;
}

/** Disabled during a save, which logs and clears the timer whatever is pressed meanwhile. */
function TimerActions({ onResume, onDiscard }: TimerActionsProps): ReactElement {
  const { values, isSubmitting } = useFormikContext<TimeEntryValues>();
  return (
    <ButtonRow>
      <Button
        label="Keep timing"
        variant="text"
        icon={Play}
        disabled={isSubmitting}
        onPress={() => onResume(values.note)}
      />
      <Button
        label="Discard timer"
        variant="text"
        icon={Trash}
        disabled={isSubmitting}
        onPress={onDiscard}
      />
    </ButtonRow>
  );
}

/** Logs the stopped timer. Closing the sheet keeps the timer, so its time is not lost. */
export function TimerSheet({ onClose, onFinished }: TimerSheetProps): ReactElement | null {
  const { timer, resume, moveToJob, clear } = useTimer();
  const { error } = useJob(timer?.job.id);
  const [isPickingJob, setIsPickingJob] = useState(false);
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  if (timer === null) return null;
  const minutes = roundToMinutes(timer.accumulatedMs);

  function finishTimer(): void {
    onClose();
    clear();
    onFinished?.();
  }

  function resumeTimer(note: string): void {
    resume(note);
    onClose();
  }

  return (
    <>
      <LogTimeSheet
        job={timer.job}
        entryId={timer.entryId}
        initialValues={{ minutes, date: timer.date, note: timer.note }}
        onClose={onClose}
        onLogged={finishTimer}
        notice={
          <>
            {isNotFoundError(error) && (
              <Notice
                tone="danger"
                message="This job was deleted. The time can go on another one."
                action={{ label: 'Choose a job', onPress: () => setIsPickingJob(true) }}
              />
            )}
            {minutes > MAX_ENTRY_MINUTES && (
              <Notice message="The timer ran for more than a day. Enter the time you really worked." />
            )}
          </>
        }
      >
        <TimerActions onResume={resumeTimer} onDiscard={() => setIsConfirmingDiscard(true)} />
      </LogTimeSheet>
      {isPickingJob && (
        <JobPickerSheet
          onSelect={(job) => {
            moveToJob(job);
            setIsPickingJob(false);
          }}
          onClose={() => setIsPickingJob(false)}
        />
      )}
      <ConfirmSheet
        visible={isConfirmingDiscard}
        onClose={() => setIsConfirmingDiscard(false)}
        title="Discard this timer?"
        message={`${formatDuration(minutes)} will not be logged.`}
        confirmLabel="Discard"
        destructive
        onConfirm={finishTimer}
      />
    </>
  );
}
