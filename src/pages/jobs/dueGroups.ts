import type { Job, JobFilters } from '../../api/types';
import { addDays, formatMonth, getMonth } from '../../domain/calendarDate';
import { isJobOpen } from '../../domain/jobDates';

export const DUE_SOON_DAY_COUNT = 7;

type JobListItem =
  { type: 'header'; key: string; title: string } | { type: 'job'; key: string; job: Job };

interface GroupingOptions {
  today: string;
  canHoldClosedJobs: boolean;
  hasNextPage: boolean;
}

export function canMatchClosedJobs({
  open,
  overdue,
  unextendedReturns,
  waitingForReviewerUid,
  status: statuses = [],
}: JobFilters): boolean {
  if (open || overdue || unextendedReturns || waitingForReviewerUid) return false;
  return statuses.length === 0 || statuses.some((status) => !isJobOpen({ status }));
}

function getMonthTitle(dueDate: string): string {
  return formatMonth(getMonth(dueDate));
}

function getUrgencyTitle(dueDate: string, today: string): string {
  if (dueDate < today) return 'Overdue';
  if (dueDate <= addDays(today, DUE_SOON_DAY_COUNT)) return 'Next 7 days';
  return getMonth(dueDate) === getMonth(today) ? 'Later this month' : getMonthTitle(dueDate);
}

/** Inserts a header before each due-date group of `jobs`, which are sorted by due date. */
export function groupJobsByDueDate(
  jobs: Job[],
  { today, canHoldClosedJobs, hasNextPage }: GroupingOptions,
): JobListItem[] {
  // A closed job is never overdue or due soon, so a list that can hold one is grouped by month.
  const getTitle = canHoldClosedJobs ? getMonthTitle : getUrgencyTitle;
  const groups = new Map<string, Job[]>();
  // Many jobs share a due date, and formatting a date is the slow part.
  const titlesByDate = new Map<string, string>();
  for (const job of jobs) {
    const title = titlesByDate.get(job.dueDate) ?? getTitle(job.dueDate, today);
    titlesByDate.set(job.dueDate, title);
    const groupJobs = groups.get(title) ?? [];
    groupJobs.push(job);
    groups.set(title, groupJobs);
  }

  return [...groups].flatMap(([title, groupJobs], index): JobListItem[] => {
    const isCountKnown = !hasNextPage || index < groups.size - 1;
    return [
      {
        type: 'header',
        key: title,
        title: isCountKnown ? `${title} · ${groupJobs.length}` : title,
      },
      ...groupJobs.map((job) => ({ type: 'job' as const, key: job.id, job })),
    ];
  });
}
