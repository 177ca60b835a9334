import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../theme/metrics';
import type { Tone } from '../theme/theme';
import { Button, type ButtonProps } from './Button';
import { Card } from './Card';
import type { Icon } from './icons';
import { IconSummary } from './IconSummary';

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
      <IconSummary icon={icon} tone={tone} title={title} message={message} />
      {action && <Button {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xl, padding: spacing.xl, paddingVertical: spacing.xxl },
});
