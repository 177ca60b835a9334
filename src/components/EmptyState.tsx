import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme/metrics';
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
      <View style={styles.content}>
        <IconSummary icon={icon} tone={tone} title={title} message={message} />
        {action && <Button {...action} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: spacing.xl, paddingVertical: spacing.xxl },
  content: { width: '100%', maxWidth: sizes.minRegularWidth, gap: spacing.xl },
});
