import type { AreaScreens } from '../types';

export const reportsScreens: AreaScreens = {};
