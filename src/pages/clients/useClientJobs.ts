import type { Job } from '../../api/types';
import { useJobList } from '../../offline/jobs/jobHooks';

export interface ClientJobs {
  /** The open jobs by due date, then the closed ones, latest first. Undefined until loaded. */
  items: Job[] | undefined;
  /** Includes jobs that are still queued. */
  totalCount: number;
  /** How many closed jobs `items` omits, because they exceed one page. */
  unlistedClosedCount: number;
  error: unknown;
  refetch(): Promise<unknown>;
}

export function useClientJobs(clientId: string): ClientJobs {
  // Two lists, because years of closed jobs would fill the first page of a single one.
  const open = useJobList({ clientId, open: true });
  const closed = useJobList({ clientId, open: false });
  // A list by due date ends with the latest jobs, so a partial one would show only the oldest.
  const closedJobs = closed.hasNextPage ? [] : closed.jobs && [...closed.jobs].reverse();
  return {
    items: open.jobs && closedJobs && [...open.jobs, ...closedJobs],
    totalCount: (open.totalCount ?? 0) + (closed.totalCount ?? 0),
    unlistedClosedCount: closed.hasNextPage ? (closed.totalCount ?? 0) : 0,
    error: open.error ?? closed.error,
    refetch: () => Promise.all([open.refetch(), closed.refetch()]),
  };
}
