import {
  createAction,
  isAnyOf,
  nanoid,
  type ListenerEffectAPI,
  type UnknownAction,
} from '@reduxjs/toolkit';

import { foregroundChanged, networkChanged, selectIsOnline } from '../../redux/connectivitySlice';
import type { AppDispatch, RootState, StoreDependencies } from '../../store';

/** Given to a task that runs for one session. Its awaitable methods throw when the session ends. */
export type TaskContext = ListenerEffectAPI<RootState, AppDispatch, StoreDependencies>;

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Resolves with the first truthy result of `select`. */
export async function waitForState<Value>(
  context: TaskContext,
  select: (state: RootState) => Value | undefined | false,
): Promise<Value> {
  for (;;) {
    const value = select(context.getState());
    if (value) return value;
    await context.condition((_action, state) => Boolean(select(state)));
  }
}

/** Doubles from 1 s to 30 s, less a random part of up to half, so that devices spread out. */
function calculateRetryDelayMs(failureCount: number): number {
  const delayMs = Math.min(MAX_RETRY_DELAY_MS, FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1));
  return delayMs * (1 - Math.random() / 2);
}

const timeoutElapsed = createAction<string>('tasks/timeoutElapsed');
const isDeviceChange = isAnyOf(networkChanged, foregroundChanged);

/** Waits for the backoff delay, or until the network, the app state or the server changes. */
export async function waitBeforeRetry(context: TaskContext, failureCount: number): Promise<void> {
  await waitForAction(
    context,
    (action, state, previous) =>
      isDeviceChange(action) || (selectIsOnline(state) && !selectIsOnline(previous)),
    calculateRetryDelayMs(failureCount),
  );
}

/** Like `context.condition` with a timeout, but leaves no timer running after it settles. */
export async function waitForAction(
  context: TaskContext,
  predicate: (action: UnknownAction, state: RootState, previous: RootState) => boolean,
  timeoutMs: number,
): Promise<void> {
  const timeoutId = nanoid();
  const timer = setTimeout(() => context.dispatch(timeoutElapsed(timeoutId)), timeoutMs);
  try {
    await context.condition(
      (action, state, previous) =>
        (timeoutElapsed.match(action) && action.payload === timeoutId) ||
        predicate(action, state, previous),
    );
  } finally {
    clearTimeout(timer);
  }
}
