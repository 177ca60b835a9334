import { useCallback } from 'react';

import { useAppSelector, useAppStore } from './hooks';
import { selectServerTimeMs } from './sessionSlice';

/** Returns today in the firm's time zone, and renders again when it advances. */
export function useToday(): string {
  return useAppSelector((state) => state.session.today);
}

/** Returns a function that gives the server's current time in epoch milliseconds. */
export function useServerClock(): () => number {
  const store = useAppStore();
  return useCallback(() => selectServerTimeMs(store.getState()), [store]);
}
