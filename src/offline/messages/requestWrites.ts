import type { Job } from '../../api/types';
import { isJobOpen } from '../../domain/jobDates';
import { predictJob, toActor } from '../../domain/jobRules';
import type { AppThunk } from '../../redux/hooks';
import { api, JOB_DEPENDENT_TAGS } from '../../services/base';
import type { ClientRequest } from '../../services/requests';
import { refetchRequested } from '../refetch';
import { updateResponses } from '../responseCache';
import type { WriteDefinition } from '../writeDefinition';
import { listSavedOpenRequests, predictResumedJob } from './awaitingJobs';
import { storeRequest } from './storeResponses';

/**
 * The response holds no job, so `updateJob` keeps the predicted status until the refetch. The thread
 * and the jobs are refetched because their events do not arrive while the socket is closed.
 */
function storeOwnRequest(request: ClientRequest, updateJob: (job: Job) => Job): AppThunk {
  return (dispatch) => {
    dispatch(updateResponses('getJob', updateJob));
    dispatch(storeRequest(request));
    dispatch(api.util.invalidateTags([{ type: 'Message', id: request.threadId }]));
    dispatch(refetchRequested(['Thread', ...JOB_DEPENDENT_TAGS]));
  };
}

export interface CreateRequestPayload {
  request: Pick<
    ClientRequest,
    'id' | 'threadId' | 'clientId' | 'clientName' | 'jobId' | 'jobTitle' | 'question' | 'dueDate'
  >;
  setAwaitingClient: boolean;
}

export const createRequest: WriteDefinition<CreateRequestPayload, ClientRequest> = {
  kind: 'createRequest',
  describe: () => 'Request',
  describeSubject: ({ request }) => request.clientName,
  getText: ({ request }) => request.question,
  getItemIds: ({ request }) => [request.id],
  getDependencyIds: ({ request }) => [request.threadId, ...(request.jobId ? [request.jobId] : [])],
  getCreatedIds: ({ request }) => [request.id],
  toRequest: ({ request: { id, threadId, question, dueDate, jobId }, setAwaitingClient }) => ({
    url: '/requests',
    method: 'POST',
    data: { id, threadId, question, dueDate, jobId, setAwaitingClient },
  }),
  predictJob: {
    getId: ({ request, setAwaitingClient }) => (setAwaitingClient && request.jobId) || undefined,
    apply: (job, { createdAt }, member) =>
      job &&
      predictJob(
        job,
        { type: 'setStatus', status: 'awaitingClient', hasOpenRequest: true },
        toActor(member),
        createdAt,
      ),
  },
  storeResult: (request, { payload }) =>
    storeOwnRequest(request, (job) =>
      payload.setAwaitingClient && job.id === request.jobId && isJobOpen(job)
        ? { ...job, status: 'awaitingClient' }
        : job,
    ),
};

export interface CloseRequestPayload {
  requestId: string;
  question: string;
  /** Null withdraws the request. */
  answer: string | null;
}

export const closeRequest: WriteDefinition<CloseRequestPayload, ClientRequest> = {
  kind: 'closeRequest',
  describe: ({ answer }) => (answer === null ? 'Withdraw a request' : 'Answer'),
  describeSubject: ({ question }) => question,
  getText: ({ answer }) => answer ?? '',
  getItemIds: ({ requestId }) => [requestId],
  toRequest: ({ requestId, answer }) =>
    answer === null
      ? { url: `/requests/${requestId}/withdraw`, method: 'POST' }
      : { url: `/requests/${requestId}/answer`, method: 'POST', data: { answer } },
  storeResult: (request) => (dispatch, getState) => {
    const requests = [request, ...listSavedOpenRequests(getState().responseCache)];
    dispatch(storeOwnRequest(request, (job) => predictResumedJob(job, requests, [request.id])));
  },
};
