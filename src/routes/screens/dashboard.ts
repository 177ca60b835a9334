import { DashboardScreen } from '../../pages/dashboard/DashboardScreen';
import type { AreaScreens } from '../types';

export const dashboardScreens: AreaScreens = { tabs: { Dashboard: DashboardScreen } };
