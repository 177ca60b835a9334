import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Provider } from 'react-redux';

import { flushPromises, type TestStore } from './testStore';

/** Runs `action` and everything that follows from it without a timer. */
export function actAndFlush(action: () => unknown = () => undefined) {
  return act(async () => {
    void action();
    await flushPromises();
  });
}

export async function renderStoreHook<Result>({ store }: TestStore, useHook: () => Result) {
  const wrapper = ({ children }: { children: ReactNode }) => (
    <Provider store={store}>{children}</Provider>
  );
  const rendered = renderHook(useHook, { wrapper });
  await actAndFlush();
  return rendered;
}
