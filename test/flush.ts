import { act } from '@testing-library/react-native';

/** Lets every promise that needs no timer settle. */
export function flushPromises() {
  return new Promise<void>((resolve) => jest.requireActual('node:timers').setImmediate(resolve));
}

/** Runs `action` and everything that follows from it without a timer. */
export function actAndFlush(action: () => unknown = () => undefined) {
  return act(async () => {
    void action();
    await flushPromises();
  });
}
