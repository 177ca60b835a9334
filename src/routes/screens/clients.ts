import type { AreaScreens } from '../types';

export const clientsScreens: AreaScreens = {};
