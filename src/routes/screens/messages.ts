import type { AreaScreens } from '../types';

export const messagesScreens: AreaScreens = {};
