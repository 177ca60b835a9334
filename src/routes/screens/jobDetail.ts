import type { AreaScreens } from '../types';

export const jobDetailScreens: AreaScreens = {};
