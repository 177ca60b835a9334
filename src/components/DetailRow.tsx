import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { Text } from './Text';
import { useHasLargeText } from './useHasLargeText';
import { useIsCompact } from './useIsCompact';

/** A longer text goes under its label, where an email address has the full width. */
const MAX_INLINE_LENGTH = { compact: 22, regular: 28 };

export function DetailRow({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  const hasLargeText = useHasLargeText();
  const maxInlineLength = MAX_INLINE_LENGTH[useIsCompact() ? 'compact' : 'regular'];
  const isStacked =
    hasLargeText || (typeof children === 'string' && children.length > maxInlineLength);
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
  column: { alignItems: 'flex-start', paddingVertical: spacing.sm },
  stackedValue: { alignSelf: 'stretch' },
  value: { flex: 1, textAlign: 'right' },
});
