import type { AreaScreens } from '../types';

export const dashboardScreens: AreaScreens = {};
