import { shallowEqual } from 'react-redux';

import type { Job } from '../../api/types';
import { getCurrentStep } from '../../domain/jobDates';
import { isBackFromReview } from '../../domain/jobRules';
import type { Tag } from '../../services/base';
import { SHORT_LIST_TAGS } from '../../services/listTags';

function countDoneSteps({ steps }: Job): number {
  return steps.filter(({ doneAt }) => doneAt !== null).length;
}

/**
 * Whether `job` is the version after `previous`, and differs by ticks that no filter or count
 * depends on. The lists and the Dashboard then show it from the cache, without a refetch.
 */
export function isStepProgressOnly(previous: Job | null | undefined, job: Job): boolean {
  const { steps, version, updatedAt } = job;
  return (
    previous?.version === version - 1 &&
    countDoneSteps(previous) !== countDoneSteps(job) &&
    getCurrentStep(previous)?.needsReview === getCurrentStep(job)?.needsReview &&
    isBackFromReview(previous) === isBackFromReview(job) &&
    shallowEqual({ ...previous, steps, version, updatedAt }, job)
  );
}

export function getStepProgressTags({ id }: Job): Tag[] {
  return [{ type: 'JobActivity', id }];
}

/** Returns what any other change to one job invalidates. Dispatch `longListsOutdated` with it. */
export function getJobChangeTags({ id, clientId }: Job): Tag[] {
  return [
    { type: 'Job', id },
    { type: 'JobNote', id },
    { type: 'JobActivity', id },
    ...(clientId === null ? [] : [{ type: 'Client', id: clientId } as const]),
    ...Object.values(SHORT_LIST_TAGS),
    'TimeEntry',
    'Dashboard',
    'Report',
  ];
}
