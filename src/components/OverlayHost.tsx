import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { ToastHost } from './toast';
import { useFocusRestoration } from './useFocusRestoration';
import { ToastClearanceContext } from './useToastClearance';

/** Overlay content by id, in the order of opening. */
type Overlays = ReadonlyMap<string, ReactNode>;

export const OverlayContext = createContext<Dispatch<SetStateAction<Overlays>> | null>(null);

/**
 * Renders sheets and toasts above `children`. Sheets are views rather than native modals because
 * iOS cannot present two sibling modals at once or replace one with another in a single update.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [overlays, setOverlays] = useState<Overlays>(new Map());
  const [bottomBarHeight, setBottomBarHeight] = useState(0);
  useFocusRestoration(overlays.size);
  return (
    <OverlayContext value={setOverlays}>
      <View collapsable={false} aria-hidden={overlays.size > 0} style={styles.content}>
        <ToastClearanceContext value={setBottomBarHeight}>{children}</ToastClearanceContext>
      </View>
      {[...overlays].map(([id, overlay], index) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={index < overlays.size - 1}
          style={StyleSheet.absoluteFill}
        >
          {overlay}
        </View>
      ))}
      <ToastHost bottomBarHeight={bottomBarHeight} />
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
