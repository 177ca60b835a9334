import { buildSchedule } from '../../../test/planning';
import { createScheduleValues } from './scheduleValues';

it('creates equal values for the same schedule, so that a render does not reset the form', () => {
  const schedule = buildSchedule();

  expect(createScheduleValues(schedule, true)).toEqual(createScheduleValues(schedule, true));
});
