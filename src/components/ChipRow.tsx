import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';

export function ChipRow({
  wrap = false,
  children,
}: {
  wrap?: boolean;
  children: ReactNode;
}): ReactElement {
  if (wrap) return <View style={styles.wrapping}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scroller: { flexGrow: 0, marginHorizontal: -spacing.screen, marginVertical: -spacing.xs },
  content: { gap: spacing.sm, paddingHorizontal: spacing.screen },
});
