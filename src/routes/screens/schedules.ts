import type { AreaScreens } from '../types';

export const schedulesScreens: AreaScreens = {};
