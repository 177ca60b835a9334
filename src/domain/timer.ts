import { MILLISECONDS_PER_MINUTE } from './calendarDate';

/** A member's one timer. Instants are the server's time in epoch milliseconds. */
export interface Timer {
  /** The id of the time entry that it becomes, so that it cannot be logged twice. */
  entryId: string;
  job: { id: string; title: string; clientName: string | null };
  /** The firm's date when it was first started. */
  date: string;
  /** The note that was typed before the timer was resumed. */
  note: string;
  /** The time counted before `runningSinceMs`. */
  accumulatedMs: number;
  /** Null while it is stopped. */
  runningSinceMs: number | null;
}

export function getElapsedMs({ accumulatedMs, runningSinceMs }: Timer, nowMs: number): number {
  return accumulatedMs + (runningSinceMs === null ? 0 : Math.max(nowMs - runningSinceMs, 0));
}

export function stopTimer(timer: Timer, nowMs: number): Timer {
  return { ...timer, accumulatedMs: getElapsedMs(timer, nowMs), runningSinceMs: null };
}

/** The nearest whole minute, and at least 1. */
export function roundToMinutes(elapsedMs: number): number {
  return Math.max(Math.round(elapsedMs / MILLISECONDS_PER_MINUTE), 1);
}
