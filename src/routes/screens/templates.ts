import type { AreaScreens } from '../types';

export const templatesScreens: AreaScreens = {};
