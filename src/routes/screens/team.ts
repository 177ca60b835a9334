import type { AreaScreens } from '../types';

export const teamScreens: AreaScreens = {};
