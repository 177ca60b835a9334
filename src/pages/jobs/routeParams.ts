export type JobListRouteParams = {
  /** The Jobs list pushed over the tabs, opened from a count. `filters` is the GET /jobs query. */
  FilteredJobs: { title: string; filters: object };
};
