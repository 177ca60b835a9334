import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import type { Tone } from '../theme/theme';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import type { Icon } from './icons';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: Icon;
  title: string;
  message: string;
  tone?: Tone;
  action?: ButtonProps;
}

export function EmptyState({ icon, title, message, tone, action }: EmptyStateProps): ReactElement {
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
      {action && <Button {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xl, padding: spacing.xl, paddingVertical: spacing.xxl },
  summary: { alignItems: 'center', gap: spacing.xs },
  title: { marginTop: spacing.md },
});
