import { createNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';
import { getLinkingURL } from 'expo-linking';
import type { ComponentType, ReactElement } from 'react';

import { AppProviders } from '../src/AppProviders';
import { AppNavigator } from '../src/routes/AppNavigator';
import { selectAudience } from '../src/routes/audience';
import { NavigationShell } from '../src/routes/NavigationShell';
import { getStackScreens } from '../src/routes/RootStack';
import type { StackParamList } from '../src/routes/types';
import { flushPromises } from './flush';
import { createTestStore, type TestStore, type TestStoreOptions } from './testStore';

interface RenderOptions extends TestStoreOptions {
  /** A store from `createTestStore` or `restartTestStore`, in place of a new one. */
  app?: TestStore;
}

type NavigationRef = ReturnType<typeof createNavigationContainerRef<StackParamList>>;

const Stack = createNativeStackNavigator();

function PreviousScreen() {
  return null;
}

async function renderWithStore(app: TestStore, navigation: NavigationRef, content: ReactElement) {
  render(
    <AppProviders store={app.store} device={app.device}>
      {content}
    </AppProviders>,
  );
  await act(flushPromises);
  return {
    ...app,
    navigation,
    getCurrentRoute: () => navigation.getCurrentRoute(),
    goOffline: () => act(app.goOffline),
    goOnline: () => act(app.goOnline),
  };
}

/** Renders the app's navigator. `url` is the link that launched the app. */
export async function renderApp({ url, ...options }: RenderOptions & { url?: string } = {}) {
  jest.mocked(getLinkingURL).mockReturnValueOnce(url ?? null);
  const app = options.app ?? (await createTestStore(options));
  const navigation = createNavigationContainerRef<StackParamList>();
  return renderWithStore(app, navigation, <AppNavigator ref={navigation} />);
}

/** Renders one screen above an empty one named `Previous`. It can navigate to every other. */
export async function renderScreen(
  screen: ComponentType<never>,
  { params, ...options }: RenderOptions & { params?: object } = {},
) {
  const app = options.app ?? (await createTestStore(options));
  const appScreens = getStackScreens(selectAudience(app.store.getState()));
  const name = Object.keys(appScreens).find((key) => appScreens[key] === screen) ?? 'UnderTest';
  const screens = { ...appScreens, Previous: PreviousScreen, [name]: screen as ComponentType };
  const navigation = createNavigationContainerRef<StackParamList>();
  const initialState = { index: 1, routes: [{ name: 'Previous' }, { name, params }] };
  return renderWithStore(
    app,
    navigation,
    <NavigationShell ref={navigation} initialState={initialState}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {Object.entries(screens).map(([routeName, component]) => (
          <Stack.Screen key={routeName} name={routeName} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationShell>,
  );
}
