import type { AreaScreens } from '../types';

export const jobEditorScreens: AreaScreens = {};
