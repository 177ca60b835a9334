import { createContext, use } from 'react';

import type { Job } from '../../api/types';

/** Passes the job around the screen's header and scroll view, which a tick then does not render. */
export const JobContext = createContext<Job | null>(null);

export function useShownJob(): Job {
  const job = use(JobContext);
  if (job === null) throw new Error('useShownJob was called outside JobContext');
  return job;
}
