export type ReportRouteParams = {
  Reports: undefined;
  Workload: undefined;
};
