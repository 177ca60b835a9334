import { ReportsScreen } from '../../pages/reports/ReportsScreen';
import { WorkloadScreen } from '../../pages/reports/WorkloadScreen';
import type { AreaScreens } from '../types';

export const reportsScreens: AreaScreens = {
  admin: { Reports: ReportsScreen, Workload: WorkloadScreen },
};
