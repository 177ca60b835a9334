import type { JobFilters } from '../../api/types';

export type JobListRouteParams = {
  /** The Jobs list pushed over the tabs, opened from a count. */
  FilteredJobs: { title: string; filters: JobFilters };
};
