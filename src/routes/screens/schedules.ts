import { ScheduleEditorScreen } from '../../pages/schedules/ScheduleEditorScreen';
import { SchedulesScreen } from '../../pages/schedules/SchedulesScreen';
import type { AreaScreens } from '../types';

export const schedulesScreens: AreaScreens = {
  staff: { Schedules: SchedulesScreen, ScheduleEditor: ScheduleEditorScreen },
};
