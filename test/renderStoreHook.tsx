import { renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Provider } from 'react-redux';

import { actAndFlush } from './flush';
import { type TestStore } from './testStore';

export async function renderStoreHook<Result>({ store }: TestStore, useHook: () => Result) {
  const wrapper = ({ children }: { children: ReactNode }) => (
    <Provider store={store}>{children}</Provider>
  );
  const rendered = renderHook(useHook, { wrapper });
  await actAndFlush();
  return rendered;
}
