export type JobEditorRouteParams = {
  JobEditor: { jobId?: string; clientId?: string } | undefined;
};
