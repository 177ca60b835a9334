import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { formatDuration } from '../../domain/duration';
import { spacing } from '../../theme/metrics';

interface BudgetMeterProps {
  label: string;
  usedMinutes: number;
  budgetMinutes: number | null;
}

export function BudgetMeter({ label, usedMinutes, budgetMinutes }: BudgetMeterProps): ReactElement {
  const isOverBudget = budgetMinutes !== null && usedMinutes > budgetMinutes;
  const budgetText = budgetMinutes === null ? '' : ` of ${formatDuration(budgetMinutes)} budget`;
  return (
    <View style={styles.meter}>
      <View style={styles.texts}>
        <Text variant="secondary">{label}</Text>
        <Text variant="label" color={isOverBudget ? 'danger' : 'text'} tabular>
          {formatDuration(usedMinutes) + budgetText}
        </Text>
      </View>
      {budgetMinutes !== null && (
        <ProgressBar
          value={usedMinutes / budgetMinutes}
          tone={isOverBudget ? 'danger' : 'accent'}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: spacing.sm },
  texts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
