import { useEffect, useRef } from 'react';

import { useAppDispatch } from '../redux/hooks';
import { enqueueWrite, submitWrite, type WriteOutcome } from './queueThunks';
import type { WriteDefinition } from './writeDefinition';

/** For a form: the returned function rejects with the `ApiError` to show under its fields. */
export function useFormWrite<Payload>(
  definition: WriteDefinition<Payload>,
): (payload: Payload) => Promise<WriteOutcome> {
  const dispatch = useAppDispatch();
  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);
  return (payload) => dispatch(submitWrite(definition, payload, () => isMountedRef.current));
}

/**
 * For a tap: the returned function resolves with whether the write was queued. The banner reports
 * a storage failure, and a refusal by the server goes to "Not saved".
 */
export function useQueuedWrite<Payload>(
  definition: WriteDefinition<Payload>,
): (payload: Payload) => Promise<boolean> {
  const dispatch = useAppDispatch();
  return (payload) =>
    dispatch(enqueueWrite(definition, payload)).then(
      () => true,
      () => false,
    );
}
