import type { JobFilters, JobStatus, JobType } from '../../api/types';
import { addDays, formatDate, getMonth, getMonthRange } from '../../domain/calendarDate';
import { DUE_SOON_DAY_COUNT } from './dueGroups';

export const DUE_PRESET_LABELS = {
  overdue: 'Overdue',
  today: 'Due today',
  next7Days: 'Next 7 days',
  next30Days: 'Next 30 days',
  thisMonth: 'This month',
};

export type DuePreset = keyof typeof DUE_PRESET_LABELS;

export interface DueRange {
  from: string | null;
  to: string | null;
}

/** The filters that the user chooses on a job list. */
export interface Refinements {
  statuses: JobStatus[];
  assigneeUid: string | null;
  jobType: JobType | null;
  taxYear: number | null;
  due: DuePreset | DueRange | null;
  unextendedReturns: boolean;
}

export const NO_REFINEMENTS: Refinements = {
  statuses: [],
  assigneeUid: null,
  jobType: null,
  taxYear: null,
  due: null,
  unextendedReturns: false,
};

export function countRefinements({ statuses, ...others }: Refinements): number {
  return [statuses.length, ...Object.values(others)].filter(Boolean).length;
}

export function describeDue(due: DuePreset | DueRange, today: string): string {
  if (typeof due === 'string') return DUE_PRESET_LABELS[due];
  const [from, to] = [due.from, due.to].map((date) => date && formatDate(date, today));
  if (from && to) return `${from} to ${to}`;
  return from ? `From ${from}` : `Through ${to}`;
}

export function buildDueFilters(due: Refinements['due'], today: string): JobFilters {
  switch (due) {
    case null:
      return {};
    case 'overdue':
      return { overdue: true };
    case 'today':
      return { dueFrom: today, dueTo: today };
    case 'next7Days':
      return { dueFrom: today, dueTo: addDays(today, DUE_SOON_DAY_COUNT) };
    case 'next30Days':
      return { dueFrom: today, dueTo: addDays(today, 30) };
    case 'thisMonth':
      return buildDueFilters(getMonthRange(getMonth(today)), today);
    default:
      return { dueFrom: due.from ?? undefined, dueTo: due.to ?? undefined };
  }
}

export function buildJobFilters(
  refinements: Refinements,
  search: string,
  today: string,
): JobFilters {
  return {
    search: search.trim() || undefined,
    status: refinements.statuses.length > 0 ? refinements.statuses : undefined,
    assigneeUid: refinements.assigneeUid ?? undefined,
    jobType: refinements.jobType ?? undefined,
    taxYear: refinements.taxYear ?? undefined,
    unextendedReturns: refinements.unextendedReturns || undefined,
    ...buildDueFilters(refinements.due, today),
  };
}
