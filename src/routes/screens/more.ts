import type { AreaScreens } from '../types';

export const moreScreens: AreaScreens = {};
