import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import {
  type FocusEvent,
  ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { spacing } from '../theme/metrics';
import { Divider } from './Divider';

interface SheetScrollViewProps {
  contentStyle: StyleProp<ViewStyle>;
  children: ReactNode;
}

/**
 * Keeps the focused input in view when the keyboard shrinks the sheet, which iOS does not do. When
 * content is cut off, it ends in a divider and flashes its scroll indicator.
 */
export function SheetScrollView({ contentStyle, children }: SheetScrollViewProps): ReactElement {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedInputRef = useRef<FocusEvent['target'] | null>(null);
  const [visibleHeight, setVisibleHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = Math.round(contentHeight - visibleHeight) > 0;

  useEffect(() => {
    if (isOverflowing) scrollViewRef.current?.flashScrollIndicators();
  }, [isOverflowing]);

  function revealFocusedInput(viewportHeight: number): void {
    if (contentRef.current === null) return;
    focusedInputRef.current?.measureLayout(contentRef.current, (_x, top, _width, height) => {
      const offset = top + height + spacing.xxl - viewportHeight;
      if (offset > 0) scrollViewRef.current?.scrollTo({ y: offset, animated: false });
    });
  }

  return (
    <>
      <ScrollView
        ref={scrollViewRef}
        onLayout={({ nativeEvent: { layout } }) => {
          setVisibleHeight(layout.height);
          revealFocusedInput(layout.height);
        }}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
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
      <View style={!isOverflowing && styles.hidden}>
        <Divider />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ scrollView: { flexGrow: 0 }, hidden: { opacity: 0 } });
