import type { HttpRequest } from '../../api/httpClient';
import type { Job, Member } from '../../api/types';
import type { AppThunk } from '../../redux/hooks';
import { longListsOutdated, refetchAfterWrite } from '../refetch';
import { getCacheKey, saveResponse } from '../responseCache';
import type { WriteDefinition } from '../writeDefinition';
import type { QueueEntry } from '../writeQueueSlice';
import { getJobChangeTags, getStepProgressTags, isStepProgressOnly } from './jobTags';

/** What a queue entry keeps of its job. */
export type JobReference = Pick<Job, 'id' | 'title' | 'clientName'>;

interface JobWrite<Payload, Result> {
  kind: string;
  describe(payload: Payload): string;
  getText?(payload: Payload): string;
  toRequest(payload: Payload): HttpRequest;
  getItemIds?(payload: Payload): string[];
  getCreatedIds?(payload: Payload): string[];
  preparePayload?(payload: Payload, job: Job | undefined): Payload;
  predict?(job: Job, entry: QueueEntry<Payload>, member: Member): Job;
  storeResult(result: Result): AppThunk;
}

export function describeJob({ title, clientName }: Omit<JobReference, 'id'>): string {
  return clientName === null ? title : `${clientName} · ${title}`;
}

/** Stores a job that a write returned, and refetches what depends on it. */
export function storeJob(job: Job): AppThunk {
  return (dispatch, getState) => {
    const saved = getState().responseCache[getCacheKey('getJob', job.id)];
    dispatch(saveResponse('getJob', job.id, job));
    if (isStepProgressOnly(saved?.data as Job | null | undefined, job)) {
      dispatch(refetchAfterWrite(getStepProgressTags(job)));
      return;
    }
    dispatch(refetchAfterWrite(getJobChangeTags(job)));
    dispatch(longListsOutdated());
  };
}

/** Defines a write to the existing job in `payload.job`. */
export function defineJobWrite<Fields, Result = Job>(
  write: JobWrite<Fields & { job: JobReference }, Result>,
): WriteDefinition<Fields & { job: JobReference }, Result> {
  const { predict } = write;
  return {
    ...write,
    describeSubject: ({ job }) => describeJob(job),
    getItemIds: (payload) => [payload.job.id, ...(write.getItemIds?.(payload) ?? [])],
    preparePayload(payload, shownJob) {
      const { id, title, clientName } = payload.job;
      return {
        ...(write.preparePayload?.(payload, shownJob) ?? payload),
        job: { id, title, clientName },
      };
    },
    predictJob: predict && {
      getId: ({ job }) => job.id,
      apply: (job, entry, member) => job && predict(job, entry, member),
    },
  };
}
