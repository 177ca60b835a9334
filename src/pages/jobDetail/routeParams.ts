export type JobDetailRouteParams = {
  JobDetail: { jobId: string };
  EditJobSteps: { jobId: string };
};
