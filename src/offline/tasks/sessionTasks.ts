import { createAction, isAnyOf, type TypedStartListening } from '@reduxjs/toolkit';

import { foregroundChanged } from '../../redux/connectivitySlice';
import {
  accountDeleted,
  profileReceived,
  selectMember,
  sessionEnded,
  sessionStarted,
} from '../../redux/sessionSlice';
import { api, TAG_TYPES } from '../../services/base';
import { clientsApi } from '../../services/clients';
import { jobsApi } from '../../services/jobs';
import { sessionApi } from '../../services/session';
import { timeEntriesApi } from '../../services/timeEntries';
import type { AppDispatch, RootState, StoreDependencies } from '../../store';
import { refetchRequested } from '../refetch';
import { saveResponse } from '../responseCache';
import { responsesReplaced } from '../responseCacheSlice';
import { clearSession, signOutAndErase } from '../sessionLifecycle';
import { removeTimeEntry } from '../timeEntries/timeEntryCache';
import {
  advanceToday,
  persistState,
  probeServer,
  refetchLongLists,
  throttleRefetches,
} from './keepDataCurrent';
import { keepSocketConnected } from './keepSocketConnected';
import { sendQueue } from './sendQueue';
import type { TaskContext } from './taskContext';

type StartListening = TypedStartListening<RootState, AppDispatch, StoreDependencies>;

/** Stops the tasks without ending the session. Android unmounts the app when its activity closes. */
export const appUnmounted = createAction('tasks/appUnmounted');

async function runSessionTasks(context: TaskContext, token: string): Promise<void> {
  // The subscription makes an invalidated 'Me' tag refetch. It ends with `resetApiState`.
  void context.dispatch(sessionApi.endpoints.getMe.initiate());
  await Promise.all([
    throttleRefetches(context),
    refetchLongLists(context),
    persistState(context),
    advanceToday(context),
    probeServer(context),
    keepSocketConnected(context, token),
    sendQueue(context, 'http'),
    sendQueue(context, 'socket'),
  ]);
}

function listenForDeletions(startListening: StartListening): void {
  startListening({
    actionCreator: accountDeleted,
    async effect(_action, { dispatch, getState }) {
      const member = selectMember(getState());
      if (member) await dispatch(signOutAndErase(member.uid, 'accountDeleted'));
    },
  });
  startListening({
    matcher: jobsApi.endpoints.deleteJob.matchFulfilled,
    effect: ({ meta }, { dispatch }) =>
      dispatch(saveResponse('getJob', meta.arg.originalArgs, null)),
  });
  startListening({
    matcher: clientsApi.endpoints.deleteClient.matchFulfilled,
    effect: ({ meta }, { dispatch }) =>
      dispatch(saveResponse('getClient', meta.arg.originalArgs, null)),
  });
  startListening({
    matcher: timeEntriesApi.endpoints.deleteTimeEntry.matchFulfilled,
    effect({ meta, payload: job }, { dispatch }) {
      dispatch(saveResponse('getJob', job.id, job));
      dispatch(removeTimeEntry(meta.arg.originalArgs.id));
    },
  });
}

/** The saved responses hold what the previous role could see. */
function listenForRoleChange(startListening: StartListening): void {
  startListening({
    predicate: (action, state, previous) =>
      profileReceived.match(action) && selectMember(state)?.role !== selectMember(previous)?.role,
    effect(_action, { dispatch }) {
      dispatch(responsesReplaced({}));
      dispatch(api.util.invalidateTags([...TAG_TYPES]));
    },
  });
}

export function listenForSessionEvents(startListening: StartListening): void {
  startListening({
    matcher: isAnyOf(sessionStarted, sessionEnded, appUnmounted),
    async effect(action, context) {
      context.cancelActiveListeners();
      if (sessionStarted.match(action)) await runSessionTasks(context, action.payload.token);
      if (sessionEnded.match(action)) await context.dispatch(clearSession());
    },
  });
  startListening({
    actionCreator: foregroundChanged,
    effect(action, { dispatch }) {
      if (action.payload.isForeground) dispatch(refetchRequested(TAG_TYPES));
    },
  });
  listenForDeletions(startListening);
  listenForRoleChange(startListening);
}
