import type { Job, Schemas } from '../../api/types';
import { useOpenRequests } from '../../offline/messages/requestHooks';

/** Returns the open requests of the job's client. A job without a client has none. */
export function useClientRequests(job: Job): Schemas['RequestRead'][] {
  const filters = job.clientId ? { clientId: job.clientId } : { jobId: job.id };
  return useOpenRequests(filters).requests ?? [];
}
