import type { Job, JobFilters } from '../../api/types';
import { getCurrentStep, isJobOpen } from '../../domain/jobDates';
import { matchesJobFilters } from '../../offline/jobs/jobListRules';
import type { Dashboard } from '../../services/dashboard';
import type { DashboardFilters } from './dashboardFilters';
import type { UncountedChange } from './useUncountedChanges';

type JobPredicate = (job: Job) => boolean;

/** Returns `dashboard` as the server will report it once it includes `changes`. */
export function applyJobChanges(
  dashboard: Dashboard,
  changes: UncountedChange[],
  filters: DashboardFilters,
  uid: string,
): Dashboard {
  if (changes.length === 0) return dashboard;
  const { today } = dashboard;

  function toPredicate(jobFilters: JobFilters): JobPredicate {
    return (job) => matchesJobFilters(job, jobFilters, today);
  }

  function isMyTask(job: Job): boolean {
    const stepOwnerUid = getCurrentStep(job)?.needsReview ? job.reviewerUid : job.assigneeUid;
    return isJobOpen(job) && job.dueDate === today && stepOwnerUid === uid;
  }

  function adjustCount(count: number, isCounted: JobPredicate): number {
    const addedCount = changes.filter(({ after }) => after && isCounted(after)).length;
    const removedCount = changes.filter(({ before }) => before && isCounted(before)).length;
    return Math.max(count + addedCount - removedCount, 0);
  }

  function adjustList(jobs: Job[], isListed: JobPredicate): Job[] {
    const jobsById = new Map<string, Job | undefined>(jobs.map((job) => [job.id, job]));
    for (const { jobId, after } of changes) jobsById.set(jobId, after);
    return [...jobsById.values()].filter((job) => job !== undefined).filter(isListed);
  }

  return {
    today,
    hasJobs: dashboard.hasJobs || changes.some(({ after }) => after),
    openCount: adjustCount(dashboard.openCount, toPredicate(filters.myOpen)),
    dueSoonCount: adjustCount(dashboard.dueSoonCount, toPredicate(filters.dueSoon)),
    overdueCount: adjustCount(dashboard.overdueCount, toPredicate(filters.overdue)),
    dueByDay: dashboard.dueByDay.map(({ date, count }) => ({
      date,
      count: adjustCount(count, toPredicate(filters.getDueOn(date))),
    })),
    tasksDueToday: adjustList(dashboard.tasksDueToday, isMyTask),
    taskCount: adjustCount(dashboard.taskCount, isMyTask),
    waitingForReview: adjustList(dashboard.waitingForReview, toPredicate(filters.myReviews)),
    waitingForReviewCount: adjustCount(
      dashboard.waitingForReviewCount,
      toPredicate(filters.myReviews),
    ),
  };
}
