import type { Job, JobFilters } from '../../api/types';
import { isJobOpen, isJobOverdue } from '../../domain/jobDates';
import { isBackFromReview } from '../../domain/jobRules';
import { compareText, matchesSearch } from '../../domain/search';
import { isReturn } from '../../domain/taxPeriods';
import type { ListRules } from '../mergeList';

function isUnextendedReturn(job: Job): boolean {
  return isReturn(job.jobType) && isJobOpen(job) && job.originalDueDate === null;
}

/** The app's copy of server/src/tickbook/jobs/filters.py. */
export function matchesJobFilters(job: Job, filters: JobFilters, today: string): boolean {
  const equalities = [
    [filters.assigneeUid, job.assigneeUid],
    [filters.reviewerUid, job.reviewerUid],
    [filters.waitingForReviewerUid, job.status === 'inReview' && job.reviewerUid],
    [filters.clientId, job.clientId],
    [filters.scheduleId, job.scheduleId],
    [filters.jobType, job.jobType],
    [filters.taxYear, job.taxYear],
    [filters.open, isJobOpen(job)],
    [filters.overdue, isJobOverdue(job, today)],
  ];
  return (
    equalities.every(([expected, actual]) => (expected ?? actual) === actual) &&
    (!filters.status?.length || filters.status.includes(job.status)) &&
    (!filters.dueFrom || job.dueDate >= filters.dueFrom) &&
    (!filters.dueTo || job.dueDate <= filters.dueTo) &&
    (!filters.unextendedReturns || isUnextendedReturn(job)) &&
    (!filters.backFromReview || isBackFromReview(job)) &&
    matchesSearch(filters.search, [job.clientName, job.title])
  );
}

export function createJobListRules(filters: JobFilters, today: string): ListRules<Job> {
  return {
    matches: (job) => matchesJobFilters(job, filters, today),
    compare: (a, b) => compareText(a.dueDate, b.dueDate) || compareText(a.id, b.id),
  };
}
