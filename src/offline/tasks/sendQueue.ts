import { createApiError, isTransientError, type ApiError } from '../../api/apiError';
import type { RequestResult } from '../../api/httpClient';
import type { AppThunk } from '../../redux/hooks';
import { selectNeedsTwoStepSetup } from '../../redux/sessionSlice';
import { sendRequest } from '../../services/sendRequest';
import type { RootState } from '../../store';
import { saveState } from '../saveState';
import { getLane, type Lane } from '../writeDefinition';
import { writeDelayed, writeRefused, writeRemoved, type QueueEntry } from '../writeQueueSlice';
import { dependsOnEntry, getDefinition } from '../writeRegistry';
import { waitBeforeRetry, waitForState, type TaskContext } from './taskContext';

const MAX_SERVER_ERROR_COUNT = 5;

/** Returns the first pending entry of `lane` when nothing keeps it from being sent. */
function selectSendableEntry(state: RootState, lane: Lane): QueueEntry | undefined {
  if (selectNeedsTwoStepSetup(state)) return undefined;
  if (lane === 'socket' && !state.connectivity.isSocketOpen) return undefined;
  const { entries, unstoredIds } = state.writeQueue;
  const head = entries.find((entry) => !entry.error && getLane(getDefinition(entry)) === lane);
  if (head === undefined || unstoredIds.includes(head.id)) return undefined;
  const awaitsOtherLane = entries.some(
    (entry) => entry.sequence < head.sequence && !entry.error && dependsOnEntry(head, entry),
  );
  return awaitsOtherLane ? undefined : head;
}

function sendEntry(entry: QueueEntry): AppThunk<Promise<RequestResult>> {
  return async (dispatch, getState, { socketClient }) => {
    const { entries } = getState().writeQueue;
    const creator = entries.find((other) => other.error && dependsOnEntry(entry, other));
    if (creator) {
      const message = `Write ${entry.id} depends on refused write ${creator.id}`;
      return { error: createApiError(409, 'dependency_not_saved', message) };
    }
    const definition = getDefinition(entry);
    if ('toSocketMessage' in definition) {
      return socketClient.sendMessage(definition.toSocketMessage(entry.payload));
    }
    const headers = { 'Idempotency-Key': entry.id };
    return dispatch(sendRequest({ ...definition.toRequest(entry.payload), headers }));
  };
}

function completeEntry(entry: QueueEntry, result: unknown): AppThunk {
  return (dispatch, _getState, { device }) => {
    try {
      dispatch(getDefinition(entry).storeResult(result, entry));
    } catch (error) {
      // The server has the write, so the entry must still leave the queue.
      device.crashReporter.reportCrash(error as Error);
    }
    dispatch(writeRemoved(entry.id));
  };
}

function refuseEntry(entry: QueueEntry, error: ApiError): AppThunk {
  return (dispatch) => {
    const { id } = entry;
    const { isDiscardedOnRefusal } = getDefinition(entry);
    dispatch(isDiscardedOnRefusal ? writeRemoved(id) : writeRefused({ id, error }));
  };
}

function isServerError(error: ApiError): boolean {
  return !isTransientError(error) && error.status !== null && error.status >= 500;
}

/** Sends `entry` until the server accepts or refuses it. A 401 ends the session, and this task. */
async function deliverEntry(context: TaskContext, entry: QueueEntry, lane: Lane): Promise<void> {
  let serverErrorCount = 0;
  for (let attemptCount = 1; ; attemptCount += 1) {
    const result = await context.pause(context.dispatch(sendEntry(entry)));
    if (!result.error) return context.dispatch(completeEntry(entry, result.data));

    const { error } = result;
    if (isServerError(error)) serverErrorCount += 1;
    const canRetry = isServerError(error)
      ? serverErrorCount < MAX_SERVER_ERROR_COUNT
      : isTransientError(error);
    if (!canRetry) {
      context.dispatch(refuseEntry(entry, error));
      // Otherwise a restart could send this entry again after the ones behind it.
      await context.pause(context.dispatch(saveState()));
      return;
    }

    context.dispatch(writeDelayed(entry.id));
    // A closed socket has its own backoff; the entry is sent again as soon as it reopens.
    if (lane === 'socket' && !context.getState().connectivity.isSocketOpen) return;
    await waitBeforeRetry(context, attemptCount);
  }
}

/** Sends the pending entries of `lane` one at a time, in order. */
export async function sendQueue(context: TaskContext, lane: Lane): Promise<never> {
  for (;;) {
    const entry = await waitForState(context, (state) => selectSendableEntry(state, lane));
    await deliverEntry(context, entry, lane);
  }
}
