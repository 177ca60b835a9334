import { type ReactElement, type ReactNode, useRef } from 'react';
import {
  type FocusEvent,
  type LayoutChangeEvent,
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { spacing } from '../theme/metrics';

interface SheetScrollViewProps {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Keeps the focused input in view when the keyboard shrinks the sheet, which iOS does not do. */
export function SheetScrollView({ contentStyle, children }: SheetScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedInputRef = useRef<FocusEvent['target'] | null>(null);

  function revealFocusedInput(event: LayoutChangeEvent): void {
    const viewportHeight = event.nativeEvent.layout.height;
    if (contentRef.current === null) return;
    focusedInputRef.current?.measureLayout(contentRef.current, (_x, top, _width, height) => {
      const offset = top + height + spacing.xxl - viewportHeight;
      if (offset > 0) scrollViewRef.current?.scrollTo({ y: offset, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      onLayout={revealFocusedInput}
      keyboardShouldPersistTaps="handled"
      alwaysBounceVertical={false}
      style={styles.scrollView}
    >
      <View
        ref={contentRef}
        collapsable={false}
        onFocus={(event) => (focusedInputRef.current = event.target)}
        onBlur={() => (focusedInputRef.current = null)}
        style={contentStyle}
      >
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ scrollView: { flexGrow: 0 } });
