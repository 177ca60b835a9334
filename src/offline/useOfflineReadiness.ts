import { useEffect } from 'react';

import { addDays, getWeekStart } from '../domain/calendarDate';
import { useToday } from '../redux/clock';
import { selectIsOnline } from '../redux/connectivitySlice';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { useMember } from '../redux/sessionHooks';
import { clientsApi } from '../services/clients';
import { dashboardApi } from '../services/dashboard';
import { jobsApi } from '../services/jobs';
import { useListMembersQuery } from '../services/members';
import { useGetTemplatesQuery } from '../services/templates';
import { threadsApi } from '../services/threads';
import { timeEntriesApi } from '../services/timeEntries';
import { useDeadlinePrefetch } from './useDeadlinePrefetch';

const NO_RESULT = { selectFromResult: () => ({}) };
const ONCE = { subscribe: false };

/** Loads what staff need to work offline, before they have opened the screens that show it. */
export function useOfflineReadiness(): void {
  const dispatch = useAppDispatch();
  const { uid, role } = useMember();
  const weekStart = getWeekStart(useToday());
  const isActive = useAppSelector(
    (state) => selectIsOnline(state) && state.connectivity.isForeground,
  );

  // A job cannot be created without these two, so they stay subscribed and therefore current.
  useGetTemplatesQuery(undefined, NO_RESULT);
  useListMembersQuery({}, NO_RESULT);
  useDeadlinePrefetch();

  // Runs again on reconnect, on resume, and after a change of `role` has emptied the cache.
  useEffect(() => {
    if (!isActive) return;
    void dispatch(dashboardApi.endpoints.getDashboard.initiate('firm', ONCE));
    void dispatch(dashboardApi.endpoints.getDashboard.initiate('mine', ONCE));
    void dispatch(jobsApi.endpoints.getJobs.initiate({ open: true }, ONCE));
    void dispatch(jobsApi.endpoints.getJobs.initiate({ open: true, assigneeUid: uid }, ONCE));
    void dispatch(clientsApi.endpoints.getClients.initiate({ archived: false }, ONCE));
    void dispatch(threadsApi.endpoints.getThreads.initiate({ kind: 'internal' }, ONCE));
    void dispatch(threadsApi.endpoints.getThreads.initiate({ kind: 'client' }, ONCE));
    const week = { from: weekStart, to: addDays(weekStart, 6) };
    void dispatch(timeEntriesApi.endpoints.getMyTimeEntries.initiate(week, ONCE));
  }, [dispatch, isActive, role, uid, weekStart]);
}
