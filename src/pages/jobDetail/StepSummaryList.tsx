import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Step } from '../../api/types';
import { Badge } from '../../components/Badge';
import { Text } from '../../components/Text';
import { makeStyles } from '../../theme/makeStyles';
import { radii, spacing } from '../../theme/metrics';

/** Names the steps that a confirmation is about. */
export function StepSummaryList({ steps }: { steps: Step[] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.list}>
      {steps.map((step) => (
        <View key={step.id} style={styles.row}>
          <Text variant="secondary" tabular>
            {step.order + 1}
          </Text>
          <Text variant="bodyMedium" style={styles.title}>
            {step.title}
          </Text>
          {step.needsReview && <Badge label="Review" tone="info" />}
        </View>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  list: {
    gap: spacing.md,
    padding: spacing.card,
    borderRadius: radii.card,
    backgroundColor: colors.input,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
}));
