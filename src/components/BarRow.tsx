import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme/metrics';
import type { Tone } from '../theme/theme';
import { ProgressBar } from './ProgressBar';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';
import { useIsCompact } from './useIsCompact';

interface BarRowProps {
  label: string;
  value: number;
  maxValue: number;
  valueText?: string;
  tone?: Tone;
  leading?: ReactNode;
  onPress?(): void;
}

export function BarRow({
  label,
  value,
  maxValue,
  valueText = String(value),
  tone,
  leading,
  onPress,
}: BarRowProps): ReactElement {
  const accessibilityLabel = `${label}, ${valueText}`;
  const isCompact = useIsCompact();
  const bar = <ProgressBar value={maxValue > 0 ? value / maxValue : 0} tone={tone} />;
  const content = (
    <>
      {leading}
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="bodyMedium" numberOfLines={2} style={styles.column}>
            {label}
          </Text>
          {!isCompact && <View style={styles.column}>{bar}</View>}
          <Text variant="rowTitle" align="right" tabular style={styles.value}>
            {valueText}
          </Text>
        </View>
        {isCompact && bar}
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View accessible aria-label={accessibilityLabel} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <ScalePressable label={accessibilityLabel} onPress={onPress} style={styles.row}>
      {content}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  lines: { flex: 1, gap: spacing.xs },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  column: { flex: 1 },
  value: { minWidth: 44 },
});
