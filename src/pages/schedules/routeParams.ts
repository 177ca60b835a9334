export type ScheduleRouteParams = {
  ScheduleEditor: { scheduleId: string };
};
