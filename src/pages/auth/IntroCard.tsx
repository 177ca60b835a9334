import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import type { Icon } from '../../components/icons';
import { Text } from '../../components/Text';
import { spacing } from '../../theme/metrics';
import type { Tone } from '../../theme/theme';

interface IntroCardProps {
  icon: Icon;
  tone?: Tone;
  title: string;
  message: string;
  children?: ReactNode;
}

/** A card that explains one step of a flow, above that step's fields and buttons. */
export function IntroCard({ icon, tone, title, message, children }: IntroCardProps): ReactElement {
  return (
    <Card variant="summary" style={styles.card}>
      <View style={styles.summary}>
        <IconTile icon={icon} tone={tone} size="large" />
        <Text variant="title" role="heading" align="center" style={styles.title}>
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  summary: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.sm },
  title: { marginTop: spacing.sm },
});
