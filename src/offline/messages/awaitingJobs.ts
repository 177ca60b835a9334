/** The app's copy of the rule in server/src/tickbook/jobs/awaiting_client.py. */
import type { Job, Page } from '../../api/types';
import { deriveStatus } from '../../domain/jobRules';
import { flattenPages, type PagedData } from '../../services/base';
import type { ClientRequest } from '../../services/requests';
import type { SavedResponses } from '../responseCacheSlice';

type RequestLinks = Pick<ClientRequest, 'id' | 'clientId' | 'jobId'>;

export function listSavedOpenRequests(responses: SavedResponses): ClientRequest[] {
  return Object.values(responses)
    .filter(({ endpointName, data }) => endpointName === 'getOpenRequests' && data !== null)
    .flatMap(({ data }) => flattenPages(data as PagedData<Page<ClientRequest>>));
}

/** Returns `job` once those of `requests` in `closedIds` have closed; `job` itself if it waits on. */
export function predictResumedJob(job: Job, requests: RequestLinks[], closedIds: string[]): Job {
  if (job.status !== 'awaitingClient') return job;
  const clientRequests = requests.filter(({ clientId }) => clientId === job.clientId);
  const linkedRequests = clientRequests.filter(({ jobId }) => jobId === job.id);
  const awaitedRequests = linkedRequests.length > 0 ? linkedRequests : clientRequests;
  const isResumed =
    awaitedRequests.length > 0 && awaitedRequests.every(({ id }) => closedIds.includes(id));
  return isResumed ? { ...job, status: deriveStatus(job.steps) } : job;
}
