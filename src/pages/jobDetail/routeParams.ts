export type JobDetailRouteParams = {
  JobDetail: { jobId: string };
};
