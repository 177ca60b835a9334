import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import type { Job, JobFilters, JobNote } from '../../api/types';
import { useToday } from '../../redux/clock';
import { useIsOnline } from '../../redux/connectivitySlice';
import { useAppSelector } from '../../redux/hooks';
import { useMember } from '../../redux/sessionHooks';
import { flattenPages } from '../../services/base';
import { jobsApi } from '../../services/jobs';
import {
  usePagedQueryState,
  useQueryState,
  type PagedQueryState,
  type QueryState,
} from '../queryState';
import { useEntries, useIsCreationQueued } from '../queueHooks';
import { useMergedList } from '../useMergedList';
import { getCacheKey } from '../responseCache';
import { useStableFilters } from '../useStableFilters';
import { createJobListRules } from './jobListRules';
import { jobSelectors } from './jobSelectors';
import { addJobNote } from './jobWrites';

/** Returns the job from any response or queued write that holds it, and refetches it. */
export function useJob(jobId: string | undefined): QueryState & { job: Job | undefined } {
  const isCreationQueued = useIsCreationQueued(jobId);
  const query = jobsApi.useGetJobQuery(isCreationQueued ? skipToken : (jobId ?? skipToken));
  const job = useAppSelector((state) =>
    jobId ? jobSelectors.selectItem(state, jobId) : undefined,
  );
  return { job, ...useQueryState(query, job !== undefined) };
}

export function useJobList(filters: JobFilters): PagedQueryState & {
  jobs: Job[] | undefined;
  totalCount: number | undefined;
  /** True while `jobs` are still those of the previous filters. */
  isStale: boolean;
} {
  const today = useToday();
  const isOnline = useIsOnline();
  const stableFilters = useStableFilters(filters);
  const query = jobsApi.useGetJobsInfiniteQuery(stableFilters);
  const rules = useMemo(() => createJobListRules(stableFilters, today), [stableFilters, today]);
  const list = useMergedList(query, getCacheKey('getJobs', stableFilters), jobSelectors, rules);
  return {
    jobs: list?.items,
    totalCount: list?.totalCount,
    isStale: isOnline && list !== undefined && query.currentData === undefined,
    ...usePagedQueryState(query, list !== undefined),
  };
}

interface PendingJobChange {
  /** Undefined for a job whose creation is queued. */
  before: Job | undefined;
  after: Job;
}

/** Returns each job that pending writes change, for adjusting counts that the server made. */
export function usePendingJobChanges(): PendingJobChange[] {
  const { known, predicted } = useAppSelector(
    jobSelectors.selectOverlay,
    (a, b) => (a.predicted.size === 0 && b.predicted.size === 0) || a === b,
  );
  return useMemo(
    () =>
      [...predicted.values()].map((after) => ({
        before: known.get(after.id)?.item ?? undefined,
        after,
      })),
    [known, predicted],
  );
}

/** Returns the notes, newest first. Undefined until some are loaded or queued. */
export function useJobNotes(jobId: string): PagedQueryState & { notes: JobNote[] | undefined } {
  const member = useMember();
  const isCreationQueued = useIsCreationQueued(jobId);
  const query = jobsApi.useGetJobNotesInfiniteQuery(isCreationQueued ? skipToken : jobId);
  const entries = useEntries(addJobNote);
  const notes = useMemo(() => {
    const savedNotes = flattenPages(query.currentData);
    const pendingNotes = entries
      .filter(({ payload, error }) => payload.job.id === jobId && error === null)
      .filter(({ payload }) => !savedNotes.some(({ id }) => id === payload.id))
      .map(({ payload: { id, body }, createdAt }) => ({
        id,
        jobId,
        authorUid: member.uid,
        authorName: member.displayName,
        body,
        createdAt,
      }));
    const hasData = query.currentData !== undefined || isCreationQueued || pendingNotes.length > 0;
    return hasData ? [...pendingNotes.reverse(), ...savedNotes] : undefined;
  }, [entries, isCreationQueued, jobId, member, query.currentData]);
  return { notes, ...usePagedQueryState(query, notes !== undefined) };
}
