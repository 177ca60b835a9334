import { useLayoutEffect, useRef, type ComponentProps, type ReactElement } from 'react';
import { View } from 'react-native';

/**
 * The `CellRendererComponent` of every FlashList. A layout event can arrive after a search has
 * shortened the list, and FlashList then throws on the old index (Shopify/flash-list#2291).
 */
export function ListCell({ onLayout, ...props }: ComponentProps<typeof View>): ReactElement {
  const onLayoutRef = useRef<typeof onLayout>(undefined);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => onLayoutRef.current?.(event)} />;
}
