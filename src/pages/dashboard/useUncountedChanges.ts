import { useState } from 'react';
import { shallowEqual } from 'react-redux';

import type { Job } from '../../api/types';
import { applyOverlay } from '../../offline/createItemSelectors';
import { usePendingJobChanges } from '../../offline/jobs/jobHooks';
import { jobSelectors } from '../../offline/jobs/jobSelectors';
import { useAppSelector } from '../../redux/hooks';
import type { Dashboard } from '../../services/dashboard';

export interface UncountedChange {
  jobId: string;
  /** The job as the response counted it. Undefined if it did not exist yet. */
  before: Job | undefined;
  /** Undefined if the job was deleted, or its creation was refused. */
  after: Job | undefined;
}

/** The versions of jobs that one response counted. */
interface Baseline {
  dashboard: Dashboard | undefined;
  responseTimeMs: number | undefined;
  jobsById: Map<string, Job | undefined>;
}

function createBaseline(dashboard?: Dashboard, responseTimeMs?: number): Baseline {
  const jobs = dashboard ? [...dashboard.tasksDueToday, ...dashboard.waitingForReview] : [];
  return { dashboard, responseTimeMs, jobsById: new Map(jobs.map((job) => [job.id, job])) };
}

/**
 * Returns the changes that `dashboard` does not include: those to the jobs that it lists, and those
 * queued since it arrived. A write that has left the queue stays until the next response.
 */
export function useUncountedChanges(
  dashboard: Dashboard | undefined,
  responseTimeMs: number | undefined,
): UncountedChange[] {
  const pendingChanges = usePendingJobChanges();
  const [baseline, setBaseline] = useState(() => createBaseline(dashboard, responseTimeMs));

  const newEntries = pendingChanges
    .filter(({ after }) => !baseline.jobsById.has(after.id))
    .map(({ before, after }) => [after.id, before] as const);
  if (baseline.dashboard !== dashboard || baseline.responseTimeMs !== responseTimeMs) {
    setBaseline(createBaseline(dashboard, responseTimeMs));
  } else if (newEntries.length > 0) {
    setBaseline({ ...baseline, jobsById: new Map([...baseline.jobsById, ...newEntries]) });
  }

  const countedJobs = [...baseline.jobsById];
  const currentJobs = useAppSelector((state) => {
    const overlay = jobSelectors.selectOverlay(state);
    return countedJobs.map(([id, job]) =>
      job ? applyOverlay(job, overlay) : (overlay.predicted.get(id) ?? overlay.known.get(id)?.item),
    );
  }, shallowEqual);
  return countedJobs.map(([jobId, before], index) => ({
    jobId,
    before,
    after: currentJobs[index] ?? undefined,
  }));
}
