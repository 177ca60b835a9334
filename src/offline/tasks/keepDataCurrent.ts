import { isAnyOf } from '@reduxjs/toolkit';

import { MILLISECONDS_PER_MINUTE } from '../../domain/calendarDate';
import { foregroundChanged, selectIsOnline } from '../../redux/connectivitySlice';
import type { AppThunk } from '../../redux/hooks';
import {
  getToday,
  profileReceived,
  selectServerTimeMs,
  todayChanged,
} from '../../redux/sessionSlice';
import { api, JOB_DEPENDENT_TAGS, TAG_TYPES, type Tag } from '../../services/base';
import { LONG_LIST_TAGS } from '../../services/listTags';
import { sessionApi } from '../../services/session';
import type { RootState } from '../../store';
import { longListsOutdated, refetchRequested } from '../refetch';
import { saveState } from '../saveState';
import { waitBeforeRetry, waitForAction, waitForState, type TaskContext } from './taskContext';

const MIN_REFETCH_INTERVAL_MS = 2000;
const LONG_LIST_REFETCH_DELAY_MS = 60_000;

export function refreshProfile(): AppThunk {
  return (dispatch) => {
    void dispatch(
      sessionApi.endpoints.getMe.initiate(undefined, { subscribe: false, forceRefetch: true }),
    );
  };
}

/** While offline, asks for the profile with backoff; when back online, refetches everything. */
export async function probeServer(context: TaskContext): Promise<never> {
  for (;;) {
    await waitForState(context, (state) => !selectIsOnline(state));
    for (let failureCount = 1; !selectIsOnline(context.getState()); failureCount += 1) {
      await waitBeforeRetry(context, failureCount);
      if (context.getState().connectivity.isForeground) context.dispatch(refreshProfile());
    }
    context.dispatch(refetchRequested(TAG_TYPES));
  }
}

/** Serves the first `refetchRequested` at once, and later ones together after an interval. */
export async function throttleRefetches(context: TaskContext): Promise<void> {
  const requestedTags = new Set<Tag>();

  // Never true, so that it stays subscribed for the whole session and misses no request.
  function collectTags(action: unknown): boolean {
    if (refetchRequested.match(action)) action.payload.forEach((tag) => requestedTags.add(tag));
    return false;
  }

  async function invalidateCollectedTags(): Promise<never> {
    for (;;) {
      if (requestedTags.size === 0) await context.condition(refetchRequested.match);
      const tags = [...requestedTags];
      requestedTags.clear();
      context.dispatch(api.util.invalidateTags(tags));
      await waitForAction(context, () => false, MIN_REFETCH_INTERVAL_MS);
    }
  }

  await Promise.all([context.condition(collectTags), invalidateCollectedTags()]);
}

/** Runs a delay after the first change. Meanwhile, `mergeList` applies the changed jobs. */
export async function refetchLongLists(context: TaskContext): Promise<never> {
  for (;;) {
    await context.condition(longListsOutdated.match);
    await waitForAction(context, () => false, LONG_LIST_REFETCH_DELAY_MS);
    context.dispatch(refetchRequested(Object.values(LONG_LIST_TAGS)));
  }
}

const isClockChange = isAnyOf(foregroundChanged, profileReceived);

/** Checks the firm's date at each minute boundary, on resume, and when the server sends its time. */
export async function advanceToday(context: TaskContext): Promise<never> {
  for (;;) {
    const state = context.getState();
    const today = state.session.profile && getToday(state.session.profile);
    if (today && today !== state.session.today) {
      context.dispatch(todayChanged(today));
      context.dispatch(refetchRequested(JOB_DEPENDENT_TAGS));
    }
    const elapsedMs = selectServerTimeMs(state) % MILLISECONDS_PER_MINUTE;
    await waitForAction(context, isClockChange, MILLISECONDS_PER_MINUTE - elapsedMs);
  }
}

function hasStoredStateChanged(state: RootState, previous: RootState): boolean {
  return (
    state.session.profile !== previous.session.profile ||
    state.preferences !== previous.preferences ||
    state.responseCache !== previous.responseCache ||
    state.writeQueue.entries !== previous.writeQueue.entries
  );
}

/** Saves the state on the device after each change. Changes made during a save share the next. */
export async function persistState(context: TaskContext): Promise<never> {
  for (;;) {
    const savedState = context.getState();
    await context.pause(context.dispatch(saveState()));
    await waitForState(context, (state) => hasStoredStateChanged(state, savedState));
  }
}
