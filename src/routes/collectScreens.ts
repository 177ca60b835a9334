import type { ComponentType } from 'react';

import { AREAS } from './screens';
import type { AreaScreens } from './types';

/** Returns the screens that the areas list under `groups`, by route name. */
export function collectScreens(...groups: (keyof AreaScreens)[]): Record<string, ComponentType> {
  return Object.assign({}, ...groups.flatMap((group) => AREAS.map((area) => area[group])));
}
