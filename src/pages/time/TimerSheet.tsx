import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Play, Trash } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { formatDuration } from '../../domain/duration';
import { roundToMinutes } from '../../domain/timer';
import { LogTimeSheet } from './LogTimeSheet';
import { MAX_ENTRY_MINUTES } from './timeEntryForm';
import { useTimer } from './useTimer';

interface TimerSheetProps {
  onClose(): void;
  /** Called once the timer has been logged or discarded. */
  onFinished?(): void;
}

/** Logs the stopped timer. Closing the sheet keeps the timer, so its time is not lost. */
export function TimerSheet({ onClose, onFinished }: TimerSheetProps): ReactElement | null {
  const { timer, resume, clear } = useTimer();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  if (timer === null) return null;
  const minutes = roundToMinutes(timer.accumulatedMs);

  function finishTimer(): void {
    onClose();
    clear();
    onFinished?.();
  }

  function resumeTimer(): void {
    resume();
    onClose();
  }

  return (
    <>
      <LogTimeSheet
        visible
        job={timer.job}
        entryId={timer.entryId}
        initialValues={{ minutes, date: timer.date }}
        onClose={onClose}
        onLogged={finishTimer}
      >
        {minutes > MAX_ENTRY_MINUTES && (
          <Notice message="The timer ran for more than a day. Enter the time you really worked." />
        )}
        <ButtonRow>
          <Button label="Keep timing" variant="text" icon={Play} onPress={resumeTimer} />
          <Button
            label="Discard timer"
            variant="text"
            icon={Trash}
            onPress={() => setIsConfirmingDiscard(true)}
          />
        </ButtonRow>
      </LogTimeSheet>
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
