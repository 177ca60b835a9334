import { toCalendarDate } from '../domain/calendarDate';
import { useAppSelector, useAppStore } from './hooks';
import { selectServerTimeMs } from './sessionSlice';

/** Returns today in the firm's time zone, and renders again when it advances. */
export function useToday(): string {
  return useAppSelector((state) => state.session.today);
}

/** Returns today in the device's time zone, in which instants are shown, by the server's clock. */
export function useLocalToday(): string {
  return useAppSelector((state) => toCalendarDate(new Date(selectServerTimeMs(state))));
}

/**
 * Returns a function that gives the server's current time in epoch milliseconds. Do not call that
 * function while rendering: React Compiler would memoize its result.
 */
export function useServerClock(): () => number {
  const store = useAppStore();
  return () => selectServerTimeMs(store.getState());
}
