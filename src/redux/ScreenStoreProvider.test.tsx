import { NavigationContext } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Provider } from 'react-redux';

import { TODAY } from '../../test/factories';
import { advanceTime, installFakeTimers } from '../../test/fakeTimers';
import { createTestStore } from '../../test/testStore';
import { useToday } from './clock';
import { ScreenStoreProvider } from './ScreenStoreProvider';
import { todayChanged } from './sessionSlice';

installFakeTimers();

const TOMORROW = '2027-03-11';

async function renderAndChangeToday(isFocused: boolean) {
  const { store } = await createTestStore();
  const navigation = { isFocused: () => isFocused, addListener: jest.fn(() => jest.fn()) };
  const wrapper = ({ children }: { children: ReactNode }) => (
    <Provider store={store}>
      <NavigationContext value={navigation as never}>
        <ScreenStoreProvider>{children}</ScreenStoreProvider>
      </NavigationContext>
    </Provider>
  );
  const { result } = renderHook(useToday, { wrapper });
  act(() => void store.dispatch(todayChanged(TOMORROW)));
  const [, emitFocus] = navigation.addListener.mock.lastCall as unknown as [string, () => void];
  return { result, emitFocus };
}

it('updates the screen in front at once', async () => {
  const { result } = await renderAndChangeToday(true);

  expect(result.current).toBe(TOMORROW);
});

it('updates a covered screen after a delay', async () => {
  const { result } = await renderAndChangeToday(false);
  expect(result.current).toBe(TODAY);

  await act(() => advanceTime(500));

  expect(result.current).toBe(TOMORROW);
});

it('updates a covered screen as soon as it has focus', async () => {
  const { result, emitFocus } = await renderAndChangeToday(false);

  act(emitFocus);

  expect(result.current).toBe(TOMORROW);
});
