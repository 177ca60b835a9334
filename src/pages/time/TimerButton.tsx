import { type ReactElement, useState } from 'react';

import { Button } from '../../components/Button';
import { playSelectionHaptic } from '../../components/haptics';
import { Play } from '../../components/icons';
import { formatElapsedTime } from '../../domain/duration';
import type { Timer } from '../../domain/timer';
import type { JobReference } from '../../offline/jobs/defineJobWrite';
import { StopIcon } from './StopIcon';
import { TimerSheet } from './TimerSheet';
import { useElapsedSeconds, useTimer } from './useTimer';

function StopButton({ timer, onPress }: { timer: Timer; onPress(): void }): ReactElement {
  const elapsedTime = formatElapsedTime(useElapsedSeconds(timer));
  const isRunning = timer.runningSinceMs !== null;
  return (
    <Button
      label={`${isRunning ? 'Stop' : 'Log'} ${elapsedTime}`}
      accessibilityLabel={isRunning ? 'Stop timer' : 'Log timer'}
      variant="secondary"
      icon={StopIcon}
      tabular
      onPress={onPress}
    />
  );
}

/** Starts or stops the timer on `job`. A timer on another job is stopped and logged first. */
export function TimerButton({ job }: { job: JobReference }): ReactElement {
  const { timer, start, stop } = useTimer();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const isOwnTimer = timer?.job.id === job.id;

  function startTimer(): void {
    playSelectionHaptic();
    start(job);
  }

  function openTimerSheet(): void {
    stop();
    setIsSheetVisible(true);
  }

  return (
    <>
      {isOwnTimer ? (
        <StopButton timer={timer} onPress={openTimerSheet} />
      ) : (
        <Button
          label="Start timer"
          variant="secondary"
          icon={Play}
          onPress={timer ? openTimerSheet : startTimer}
        />
      )}
      {isSheetVisible && (
        <TimerSheet
          onClose={() => setIsSheetVisible(false)}
          onFinished={isOwnTimer ? undefined : startTimer}
        />
      )}
    </>
  );
}
