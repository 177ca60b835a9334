import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { formatDuration } from '../../domain/duration';
import { spacing } from '../../theme/metrics';

interface BudgetMeterProps {
  usedMinutes: number;
  budgetMinutes: number;
}

export function BudgetMeter({ usedMinutes, budgetMinutes }: BudgetMeterProps): ReactElement {
  const isOverBudget = usedMinutes > budgetMinutes;
  return (
    <View style={styles.meter}>
      <View style={styles.texts}>
        <Text variant="secondary">With this entry</Text>
        <Text variant="label" color={isOverBudget ? 'danger' : 'text'} tabular>
          {`${formatDuration(usedMinutes)} of ${formatDuration(budgetMinutes)} budget`}
        </Text>
      </View>
      <ProgressBar value={usedMinutes / budgetMinutes} tone={isOverBudget ? 'danger' : 'accent'} />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { gap: spacing.sm },
  texts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
