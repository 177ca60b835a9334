import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { useScreenMargin } from './useContentInsets';

export function ChipRow({
  wrap = false,
  children,
}: {
  wrap?: boolean;
  children: ReactNode;
}): ReactElement {
  const margin = useScreenMargin();
  if (wrap) return <View style={styles.wrapping}>{children}</View>;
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
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scroller: { flexGrow: 0, marginVertical: -spacing.xs },
  content: { gap: spacing.sm },
});
