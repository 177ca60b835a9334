import type { AreaScreens } from '../types';

export const settingsScreens: AreaScreens = {};
