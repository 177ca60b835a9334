import { type JobChange, useMergedJobs, usePendingJobChanges } from '../../offline/jobs/jobHooks';
import { useToday } from '../../redux/clock';
import { useMember } from '../../redux/sessionHooks';
import {
  type Dashboard,
  type DashboardScope,
  useGetDashboardQuery,
} from '../../services/dashboard';
import { applyJobChanges } from './applyJobChanges';
import { buildDashboardFilters, type DashboardFilters } from './dashboardFilters';

interface DashboardState {
  dashboard: Dashboard | undefined;
  filters: DashboardFilters;
  error: unknown;
  refetch(): unknown;
}

/** Returns what `dashboard` lacks: queued writes, and newer versions of the jobs that it lists. */
function useJobChanges(dashboard: Dashboard | undefined): JobChange[] {
  const listedJobs = dashboard ? [...dashboard.tasksDueToday, ...dashboard.waitingForReview] : [];
  const listedJobsById = new Map(listedJobs.map((job) => [job.id, job]));
  const mergedJobs = useMergedJobs([...listedJobsById.values()]);
  const pendingChanges = usePendingJobChanges();
  return [
    ...mergedJobs.map((after) => ({ before: listedJobsById.get(after.id), after })),
    ...pendingChanges.filter(({ after }) => !listedJobsById.has(after.id)),
  ];
}

export function useDashboard(scope: DashboardScope): DashboardState {
  const { uid } = useMember();
  const today = useToday();
  const { currentData, error, refetch } = useGetDashboardQuery(scope);
  const changes = useJobChanges(currentData);
  const filters = buildDashboardFilters(uid, scope, currentData?.today ?? today);
  return {
    dashboard: currentData && applyJobChanges(currentData, changes, filters, uid),
    filters,
    error,
    refetch,
  };
}
