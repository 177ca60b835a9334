import type { ReactElement, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';

import { DeviceContext } from './platform/DeviceContext';
import type { DeviceModules } from './platform/types';
import { useDeviceEvents } from './redux/useDeviceEvents';
import type { AppStore } from './store';
import { darkTheme, lightTheme, ThemeContext } from './theme/theme';

interface AppProvidersProps {
  store: AppStore;
  device: DeviceModules;
  children: ReactNode;
}

export function AppProviders({ store, device, children }: AppProvidersProps): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  useDeviceEvents(store);
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <Provider store={store}>
            <DeviceContext value={device}>
              <ThemeContext value={theme}>{children}</ThemeContext>
            </DeviceContext>
          </Provider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
