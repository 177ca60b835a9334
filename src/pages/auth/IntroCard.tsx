import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconSummary, type IconSummaryProps } from '../../components/IconSummary';
import { spacing } from '../../theme/metrics';

interface IntroCardProps extends IconSummaryProps {
  children?: ReactNode;
}

/** A card that explains one step of a flow, above that step's fields and buttons. */
export function IntroCard({ children, ...summaryProps }: IntroCardProps): ReactElement {
  return (
    <Card variant="summary" style={styles.card}>
      <View style={styles.summary}>
        <IconSummary {...summaryProps} />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  summary: { paddingVertical: spacing.sm },
});
