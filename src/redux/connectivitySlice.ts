import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { RootState } from '../store';
import { useAppSelector } from './hooks';
import { sessionEnded } from './sessionSlice';

const initialState = { isServerReachable: true, isSocketOpen: false, isForeground: true };

export const connectivitySlice = createSlice({
  name: 'connectivity',
  initialState,
  reducers: {
    serverReached(state) {
      state.isServerReachable = true;
    },
    serverLost(state) {
      state.isServerReachable = false;
    },
    /** The device's report is a hint; only a response from the server ends the offline state. */
    networkChanged(state, action: PayloadAction<{ isConnected: boolean }>) {
      if (!action.payload.isConnected) state.isServerReachable = false;
    },
    socketOpened(state) {
      state.isSocketOpen = true;
      state.isServerReachable = true;
    },
    socketClosed(state) {
      state.isSocketOpen = false;
    },
    foregroundChanged(state, action: PayloadAction<{ isForeground: boolean }>) {
      state.isForeground = action.payload.isForeground;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionEnded, (state) => {
      state.isServerReachable = true;
    }),
});

export const {
  serverReached,
  serverLost,
  networkChanged,
  socketOpened,
  socketClosed,
  foregroundChanged,
} = connectivitySlice.actions;

export function selectIsOnline(state: RootState): boolean {
  return state.connectivity.isServerReachable;
}

/** Always true while signed out: nothing probes the server then, so each attempt is allowed. */
export function useIsOnline(): boolean {
  return useAppSelector((state) => selectIsOnline(state) || state.session.token === null);
}

/** Returns why an online-only action is off. `action` completes "Connect to …". */
export function useOfflineReason(action: string): string | undefined {
  return useIsOnline() ? undefined : `You’re offline. Connect to ${action}.`;
}
