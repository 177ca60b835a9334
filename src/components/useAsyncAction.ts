import { useRef, useState } from 'react';

interface AsyncAction {
  isRunning: boolean;
  runAction(): Promise<void>;
}

/** Tracks the promise that `action` returns, if any, and ignores calls until it settles. */
export function useAsyncAction(action: (() => unknown) | undefined): AsyncAction {
  const [isRunning, setIsRunning] = useState(false);
  // A second call can arrive before the render that `isRunning` causes.
  const isRunningRef = useRef(false);

  async function runAction(): Promise<void> {
    if (isRunningRef.current) return;
    const result = action?.();
    if (!(result instanceof Promise)) return;
    isRunningRef.current = true;
    setIsRunning(true);
    // React Compiler skips a hook that has a `finally` block.
    await result.finally(() => {
      isRunningRef.current = false;
      setIsRunning(false);
    });
  }

  return { isRunning, runAction };
}
