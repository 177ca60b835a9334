import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { Text } from './Text';
import { useHasLargeText } from './useHasLargeText';

export function DetailRow({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <View style={hasLargeText ? styles.column : styles.row}>
      <Text color="textSecondary">{label}</Text>
      {typeof children === 'string' ? (
        <Text variant="bodyMedium" selectable style={!hasLargeText && styles.value}>
          {children}
        </Text>
      ) : (
        children
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 46,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.lg,
    paddingVertical: spacing.sm,
  },
  column: { alignItems: 'flex-start', paddingVertical: spacing.sm },
  value: { flex: 1, textAlign: 'right' },
});
