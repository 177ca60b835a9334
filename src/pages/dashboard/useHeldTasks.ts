import { useEffect, useState } from 'react';

import type { Job } from '../../api/types';

export const HOLD_DURATION_MS = 600;

interface TaskList {
  jobs: Job[];
  doneJobIds: string[];
}

/**
 * Keeps returning the same `jobs` for a moment after `holdJobs`, so that the tick is seen and a
 * double tap does not complete the step that replaces it.
 */
export function useHeldTasks(jobs: Job[]): TaskList & { holdJobs(doneJobId: string): void } {
  const [heldList, setHeldList] = useState<TaskList | null>(null);
  useEffect(() => {
    if (heldList === null) return;
    const timeout = setTimeout(() => setHeldList(null), HOLD_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [heldList]);

  const list = heldList ?? { jobs, doneJobIds: [] };
  return {
    ...list,
    holdJobs: (doneJobId) =>
      setHeldList({ jobs: list.jobs, doneJobIds: [...list.doneJobIds, doneJobId] }),
  };
}
