import type { AreaScreens } from '../types';

export const jobsScreens: AreaScreens = {};
