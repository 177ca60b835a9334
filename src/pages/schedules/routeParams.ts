export type ScheduleRouteParams = {
  Schedules: undefined;
  ScheduleEditor: { scheduleId: string };
};
