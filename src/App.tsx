import AsyncStorage from '@react-native-async-storage/async-storage';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';

import { createHttpClient } from './api/httpClient';
import { AppProviders } from './AppProviders';
import { restoreSession } from './offline/sessionLifecycle';
import { appUnmounted } from './offline/tasks/sessionTasks';
import type { DeviceModules } from './platform/types';
import { useAppSelector } from './redux/hooks';
import { AppNavigator } from './routes/AppNavigator';
import { CrashBoundary } from './routes/CrashBoundary';
import { createAppStore } from './store';
import { fontAssets } from './theme/typography';

void preventAutoHideAsync();

interface AppProps {
  device: DeviceModules;
  apiUrl: string;
}

function AppContent({ device }: Pick<AppProps, 'device'>): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isRestoring = useAppSelector((state) => state.session.isRestoring);
  const isReady = !isRestoring && (areFontsLoaded || fontError !== null);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <CrashBoundary crashReporter={device.crashReporter}>
      <AppNavigator />
    </CrashBoundary>
  );
}

export function App({ device, apiUrl }: AppProps): ReactElement {
  const [store] = useState(() =>
    createAppStore({ device, httpClient: createHttpClient(apiUrl), storage: AsyncStorage }),
  );
  useEffect(() => {
    void store.dispatch(restoreSession());
    return () => void store.dispatch(appUnmounted());
  }, [store]);

  return (
    <AppProviders store={store} device={device}>
      <StatusBar style="auto" />
      <AppContent device={device} />
    </AppProviders>
  );
}
