import { addNetworkStateListener } from 'expo-network';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { AppStore } from '../store';
import { foregroundChanged, networkChanged } from './connectivitySlice';

/** Reports changes of the network and of the app's state to the store. */
export function useDeviceEvents(store: AppStore): void {
  useEffect(() => {
    const subscriptions = [
      addNetworkStateListener(({ isConnected = true }) => {
        store.dispatch(networkChanged({ isConnected }));
      }),
      AppState.addEventListener('change', (appState) => {
        // iOS is `inactive` under Control Center or a system prompt, with the app still visible.
        const isForeground = appState !== 'background';
        if (isForeground !== store.getState().connectivity.isForeground) {
          store.dispatch(foregroundChanged({ isForeground }));
        }
      }),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, [store]);
}
