import { useDebouncedValue } from '../../components/useDebouncedValue';
import { useWriteState, type WriteState } from '../../offline/queueHooks';

/** As `useWriteState`, but a write that the server answers at once never shows as pending. */
export function useVisibleWriteState(itemId: string): WriteState {
  const state = useWriteState(itemId);
  const settledState = useDebouncedValue(state);
  return state === 'pending' && settledState !== 'pending' ? 'saved' : state;
}
