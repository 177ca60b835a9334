import { createContext, use } from 'react';

import type { DeviceModules } from './types';

export const DeviceContext = createContext<DeviceModules | null>(null);

export function useDevice(): DeviceModules {
  const device = use(DeviceContext);
  if (device === null) throw new Error('useDevice was called outside DeviceContext');
  return device;
}
