import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a stable function that calls the latest `callback`, for the props of a memoized row. */
export function useLatestCallback<Args extends unknown[]>(
  callback: (...args: Args) => void,
): (...args: Args) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...args) => callbackRef.current(...args), []);
}
