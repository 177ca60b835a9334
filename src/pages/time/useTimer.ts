import { useEffect, useState } from 'react';

import { createId } from '../../domain/ids';
import { maskTaxIds } from '../../domain/taxId';
import { getElapsedMs, stopTimer, type Timer } from '../../domain/timer';
import type { JobReference } from '../../offline/jobs/defineJobWrite';
import { useServerClock, useToday } from '../../redux/clock';
import { definePreference, usePreference } from '../../redux/preferencesSlice';

const timerPreference = definePreference<Timer | null>('timer', null);

interface TimerControls {
  timer: Timer | null;
  start(job: JobReference): void;
  stop(): void;
  resume(note: string): void;
  moveToJob(job: JobReference): void;
  clear(): void;
}

export function useTimer(): TimerControls {
  const [timer, setTimer] = usePreference(timerPreference);
  const getNowMs = useServerClock();
  const today = useToday();
  return {
    timer,
    start: ({ id, title, clientName }) =>
      setTimer({
        entryId: createId(),
        job: { id, title, clientName },
        date: today,
        note: '',
        accumulatedMs: 0,
        runningSinceMs: getNowMs(),
      }),
    stop: () => setTimer(timer && stopTimer(timer, getNowMs())),
    resume: (note) =>
      setTimer(timer && { ...timer, note: maskTaxIds(note), runningSinceMs: getNowMs() }),
    moveToJob: ({ id, title, clientName }) =>
      setTimer(timer && { ...timer, job: { id, title, clientName } }),
    clear: () => setTimer(null),
  };
}

/** Renders again every second while `timer` runs. */
export function useElapsedSeconds(timer: Timer): number {
  const getNowMs = useServerClock();
  const [nowMs, setNowMs] = useState(getNowMs);
  const isRunning = timer.runningSinceMs !== null;
  useEffect(() => {
    if (!isRunning) return undefined;
    const interval = setInterval(() => setNowMs(getNowMs()), 1000);
    return () => clearInterval(interval);
  }, [isRunning, getNowMs]);
  return Math.floor(getElapsedMs(timer, nowMs) / 1000);
}
