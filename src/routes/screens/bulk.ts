import type { AreaScreens } from '../types';

export const bulkScreens: AreaScreens = {};
