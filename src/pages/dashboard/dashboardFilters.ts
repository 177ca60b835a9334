import type { JobFilters } from '../../api/types';
import type { DashboardScope } from '../../services/dashboard';
import { buildDueFilters } from '../jobs/refinements';

/** The filters of the list behind each of the Dashboard's counts. */
export interface DashboardFilters {
  myOpen: JobFilters;
  dueSoon: JobFilters;
  overdue: JobFilters;
  myReviews: JobFilters;
  backFromReview: JobFilters;
  getDueOn(date: string): JobFilters;
}

export function buildDashboardFilters(
  uid: string,
  scope: DashboardScope,
  today: string,
): DashboardFilters {
  const inScope = { open: true, ...(scope === 'mine' && { assigneeUid: uid }) };
  return {
    myOpen: { open: true, assigneeUid: uid },
    dueSoon: { ...inScope, ...buildDueFilters('next7Days', today) },
    overdue: { ...inScope, overdue: true },
    myReviews: { waitingForReviewerUid: uid },
    backFromReview: { open: true, assigneeUid: uid, backFromReview: true },
    getDueOn: (date) => ({ ...inScope, dueFrom: date, dueTo: date }),
  };
}
