import type { AreaScreens } from '../types';

export const authScreens: AreaScreens = {};
