import { addListener } from '@reduxjs/toolkit';

import { createApiError, type ApiError } from '../api/apiError';
import { toInstant } from '../domain/calendarDate';
import { createId } from '../domain/ids';
import { findFullTaxIdPath } from '../domain/taxId';
import { selectIsOnline } from '../redux/connectivitySlice';
import type { AppThunk } from '../redux/hooks';
import { selectServerTimeMs } from '../redux/sessionSlice';
import type { RootState } from '../store';
import { jobSelectors } from './jobs/jobSelectors';
import { saveState } from './saveState';
import { getLane, type WriteDefinition } from './writeDefinition';
import {
  writeAdded,
  writeRemoved,
  writeRetried,
  writeStored,
  type QueueEntry,
} from './writeQueueSlice';
import { findDependents, getDefinition } from './writeRegistry';

export type WriteOutcome = 'saved' | 'pending';

function checkNoFullTaxId(definition: WriteDefinition, payload: unknown): void {
  const body =
    'toRequest' in definition
      ? definition.toRequest(payload).data
      : definition.toSocketMessage(payload);
  const field = findFullTaxIdPath(body)?.join('.');
  if (field === undefined) return;
  const error = createApiError(422, 'full_tax_id', `${field} contains a full tax ID`);
  throw { ...error, fieldErrors: [{ field, code: error.code, message: error.message }] };
}

/**
 * Shows the write at once, and resolves with its entry id when the device has stored it.
 * Rejects with an `ApiError` when the write holds a full tax ID or cannot be stored.
 */
export function enqueueWrite<Payload>(
  definition: WriteDefinition<Payload>,
  input: Payload,
): AppThunk<Promise<string>> {
  return async (dispatch, getState) => {
    const jobId = definition.predictJob?.getId(input);
    const job = jobId === undefined ? undefined : jobSelectors.selectItem(getState(), jobId);
    const payload = definition.preparePayload?.(input, job) ?? input;
    checkNoFullTaxId(definition, payload);
    const id = createId();
    const createdAt = toInstant(selectServerTimeMs(getState()));
    dispatch(writeAdded({ id, kind: definition.kind, payload, createdAt, error: null }));

    const { isQueueSaved } = await dispatch(saveState());
    if (!isQueueSaved) {
      dispatch(writeRemoved(id));
      throw createApiError(null, 'storage_failed', `Could not store a ${definition.kind} write`);
    }
    dispatch(writeStored(id));
    return id;
  };
}

/** Returns undefined while an answer to the first attempt can still be expected. */
function selectFirstOutcome(state: RootState, id: string): WriteOutcome | ApiError | undefined {
  if (state.session.token === null) return 'pending';
  const { entries, delayedIds } = state.writeQueue;
  const entry = entries.find((candidate) => candidate.id === id);
  if (entry === undefined) return 'saved';
  if (entry.error) return entry.error;
  const isLaneClosed =
    getLane(getDefinition(entry)) === 'socket' && !state.connectivity.isSocketOpen;
  return !selectIsOnline(state) || isLaneClosed || delayedIds.length > 0 ? 'pending' : undefined;
}

function waitForFirstOutcome(id: string): AppThunk<Promise<WriteOutcome | ApiError>> {
  return (dispatch, getState) =>
    new Promise((resolve) => {
      const resolveIfKnown = (): boolean => {
        const outcome = selectFirstOutcome(getState(), id);
        if (outcome !== undefined) resolve(outcome);
        return outcome !== undefined;
      };
      if (resolveIfKnown()) return;
      dispatch(
        addListener({ predicate: resolveIfKnown, effect: (_, { unsubscribe }) => unsubscribe() }),
      );
    });
}

/**
 * Enqueues the write and, while online, waits for its first attempt. A refusal rejects with its
 * `ApiError` and leaves the queue, unless `canShowRefusal` says that the form has closed since.
 */
export function submitWrite<Payload>(
  definition: WriteDefinition<Payload>,
  payload: Payload,
  canShowRefusal: () => boolean = () => true,
): AppThunk<Promise<WriteOutcome>> {
  return async (dispatch) => {
    const id = await dispatch(enqueueWrite(definition, payload));
    const outcome = await dispatch(waitForFirstOutcome(id));
    if (typeof outcome === 'string') return outcome;
    if (canShowRefusal()) dispatch(writeRemoved(id));
    throw outcome;
  };
}

function selectWithDependents(state: RootState, entry: QueueEntry): QueueEntry[] {
  return [entry, ...findDependents(entry, state.writeQueue.entries)];
}

/** Queues a refused write again, followed by the writes that depend on it. */
export function retryWrite(entry: QueueEntry): AppThunk {
  return (dispatch, getState) => {
    selectWithDependents(getState(), entry).forEach((link) => dispatch(writeRetried(link)));
  };
}

/** Deletes a refused write and the writes that depend on it. */
export function discardWrite(entry: QueueEntry): AppThunk {
  return (dispatch, getState) => {
    selectWithDependents(getState(), entry).forEach(({ id }) => dispatch(writeRemoved(id)));
  };
}
