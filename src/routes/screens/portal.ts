import type { AreaScreens } from '../types';

export const portalScreens: AreaScreens = {};
