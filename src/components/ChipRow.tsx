import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { spacing } from '../theme/metrics';
import { useScreenMargin } from './useContentInsets';

export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  const margin = useScreenMargin();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.scroller, { marginHorizontal: -margin }]}
      contentContainerStyle={[styles.content, { paddingHorizontal: margin }]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, marginVertical: -spacing.xs },
  content: { gap: spacing.sm },
});
