import type { AreaScreens } from '../types';

export const timeScreens: AreaScreens = {};
