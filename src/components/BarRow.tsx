import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme/metrics';
import type { Tone } from '../theme/theme';
import { ProgressBar } from './ProgressBar';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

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
  const content = (
    <>
      {leading}
      <Text variant="bodyMedium" numberOfLines={2} style={styles.column}>
        {label}
      </Text>
      <View style={styles.column}>
        <ProgressBar value={maxValue > 0 ? value / maxValue : 0} tone={tone} />
      </View>
      <Text variant="rowTitle" align="right" tabular style={styles.value}>
        {valueText}
      </Text>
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
  column: { flex: 1 },
  value: { minWidth: 44 },
});
