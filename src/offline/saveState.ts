import type { AppThunk } from '../redux/hooks';
import { storageWriteFailed } from '../redux/storageStatusSlice';
import type { SaveResult } from './DeviceStorage';

/** Saves the member's state on the device, and records a failure for the banner. */
export function saveState(): AppThunk<Promise<SaveResult>> {
  return async (dispatch, getState, { deviceStorage }) => {
    const state = getState();
    const result = await deviceStorage.save(state);
    const isSameSession =
      state.session.token !== null && getState().session.token === state.session.token;
    if (!result.isComplete && isSameSession) dispatch(storageWriteFailed());
    return result;
  };
}
