import { useToday } from '../../redux/clock';
import { useMember } from '../../redux/sessionHooks';
import {
  type Dashboard,
  type DashboardScope,
  useGetDashboardQuery,
} from '../../services/dashboard';
import { applyJobChanges } from './applyJobChanges';
import { buildDashboardFilters, type DashboardFilters } from './dashboardFilters';
import { useUncountedChanges } from './useUncountedChanges';

interface DashboardState {
  dashboard: Dashboard | undefined;
  filters: DashboardFilters;
  error: unknown;
  refetch(): unknown;
}

export function useDashboard(scope: DashboardScope): DashboardState {
  const { uid } = useMember();
  const today = useToday();
  const { currentData, fulfilledTimeStamp, error, refetch } = useGetDashboardQuery(scope);
  const changes = useUncountedChanges(currentData, fulfilledTimeStamp);
  const filters = buildDashboardFilters(uid, scope, currentData?.today ?? today);
  return {
    dashboard: currentData && applyJobChanges(currentData, changes, filters, uid),
    filters,
    error,
    refetch,
  };
}
