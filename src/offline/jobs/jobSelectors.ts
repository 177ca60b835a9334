import { createSelector } from '@reduxjs/toolkit';

import type { Job } from '../../api/types';
import type { RootState } from '../../store';
import { createItemSelectors } from '../createItemSelectors';
import { listSavedOpenRequests, predictResumedJob } from '../messages/awaitingJobs';
import { closeRequest, createRequest } from '../messages/requestWrites';
import type { WriteDefinition } from '../writeDefinition';
import type { QueueEntry } from '../writeQueueSlice';

function getPendingPayloads<Payload>(
  entries: QueueEntry[],
  definition: WriteDefinition<Payload>,
): Payload[] {
  return entries
    .filter(({ kind, error }) => kind === definition.kind && error === null)
    .map(({ payload }) => payload as Payload);
}

/** A pending answer or withdrawal resumes the jobs that await it. */
const selectJobResumption = createSelector(
  [(state: RootState) => state.writeQueue.entries, (state: RootState) => state.responseCache],
  (entries, responses) => {
    const closedIds = getPendingPayloads(entries, closeRequest).map(({ requestId }) => requestId);
    if (closedIds.length === 0) return null;
    const requests = [
      ...listSavedOpenRequests(responses),
      ...getPendingPayloads(entries, createRequest).map(({ request }) => request),
    ];
    return (job: Job) => predictResumedJob(job, requests, closedIds);
  },
);

export const jobSelectors = createItemSelectors<Job>({
  detailEndpointName: 'getJob',
  isItem: (value): value is Job => 'loggedMinutes' in value && 'steps' in value,
  getPrediction: (definition) => definition.predictJob,
  selectSideEffect: selectJobResumption,
});
