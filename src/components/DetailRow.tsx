import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { Text } from './Text';
import { useFitsOnLine } from './useFitsOnLine';
import { useHasLargeText } from './useHasLargeText';

export function DetailRow({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  const hasLargeText = useHasLargeText();
  const line = typeof children === 'string' ? label + children : label;
  const fitsOnLine = useFitsOnLine(line, 'bodyMedium', 2 * spacing.card + spacing.lg);
  // Under its label, a long email address has the full width.
  const isStacked = hasLargeText || !fitsOnLine;
  return (
    <View style={isStacked ? styles.column : styles.row}>
      <Text color="textSecondary">{label}</Text>
      {typeof children === 'string' ? (
        <Text
          variant="bodyMedium"
          selectable
          maxFontSizeMultiplier={1.5}
          style={isStacked ? styles.stackedValue : styles.value}
        >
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
  column: { alignItems: 'flex-start', paddingVertical: spacing.md },
  stackedValue: { alignSelf: 'stretch' },
  value: { flex: 1, textAlign: 'right' },
});
