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

/** Overlay content by id, in the order of opening. */
type Overlays = ReadonlyMap<string, ReactNode>;

export const OverlayContext = createContext<Dispatch<SetStateAction<Overlays>> | null>(null);

/**
 * Renders sheets and toasts above `children`. Sheets are views rather than native modals because
 * iOS cannot present two sibling modals at once or replace one with another in a single update.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [overlays, setOverlays] = useState<Overlays>(new Map());
  return (
    <OverlayContext value={setOverlays}>
      <View collapsable={false} aria-hidden={overlays.size > 0} style={styles.content}>
        {children}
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
      <ToastHost />
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
