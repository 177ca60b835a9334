import { ScheduleEditorScreen } from '../../pages/schedules/ScheduleEditorScreen';
import type { AreaScreens } from '../types';

export const schedulesScreens: AreaScreens = { staff: { ScheduleEditor: ScheduleEditorScreen } };
