import { flushPromises } from './flush';

/** Runs each test of the calling file or `describe` block with a clock that the test advances. */
export function installFakeTimers() {
  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  });
  afterEach(() => {
    jest.useRealTimers();
  });
}

export async function advanceTime(durationMs: number) {
  await flushPromises();
  await jest.advanceTimersByTimeAsync(durationMs);
  await flushPromises();
}
