import { createSlice } from '@reduxjs/toolkit';

// Both stay set until the user dismisses the banner, because a change may have been rejected.
const initialState = { hasWriteFailed: false, hasUnreadableWrites: false };

export const storageStatusSlice = createSlice({
  name: 'storageStatus',
  initialState,
  reducers: {
    storageWriteFailed(state) {
      state.hasWriteFailed = true;
    },
    queueReadFailed(state) {
      state.hasUnreadableWrites = true;
    },
    storageNoticeDismissed: () => initialState,
  },
});

export const { storageWriteFailed, queueReadFailed, storageNoticeDismissed } =
  storageStatusSlice.actions;
