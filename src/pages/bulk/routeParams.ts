export type BulkRouteParams = {
  BulkCreateJobs: { templateId?: string } | undefined;
  RollForward: undefined;
};
