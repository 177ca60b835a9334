import type { AreaScreens } from '../types';

export const notSavedScreens: AreaScreens = {};
