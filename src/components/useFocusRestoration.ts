import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useRef } from 'react';

import { useDevice } from '../platform/DeviceContext';
import { type ControlRef, getLastPressedControl } from './lastPressedControl';

interface Opener {
  control: ControlRef | null;
  routeKey: string | undefined;
}

/** Longer than a sheet's exit animation. */
const RESTORE_DELAY_MS = 300;

/**
 * Returns the screen reader to the control that opened an overlay when the overlay closes, unless
 * another screen has opened. An overlay that replaces another one inherits its opener.
 */
export function useFocusRestoration(overlayCount: number): void {
  const { moveScreenReaderFocus } = useDevice();
  const navigation = use(NavigationContainerRefContext);
  const openersRef = useRef<Opener[]>([]);

  useEffect(() => {
    const getRouteKey = (): string | undefined => navigation?.getCurrentRoute()?.key;
    const openers = openersRef.current;
    while (openers.length < overlayCount) {
      openers.push({ control: getLastPressedControl(), routeKey: getRouteKey() });
    }
    const [opener] = openers.splice(overlayCount);
    if (!opener) return;
    const timer = setTimeout(() => {
      const element = opener.control?.current;
      if (element && opener.routeKey === getRouteKey()) moveScreenReaderFocus(element);
    }, RESTORE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [moveScreenReaderFocus, navigation, overlayCount]);
}
