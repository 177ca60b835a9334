import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import type { Tone } from '../theme/theme';
import type { Icon } from './icons';
import { IconTile } from './IconTile';
import { Text } from './Text';

export interface IconSummaryProps {
  icon: Icon;
  tone?: Tone;
  title: string;
  message: string;
}

/** A large icon over a centered title and message. */
export function IconSummary({ icon, tone, title, message }: IconSummaryProps): ReactElement {
  return (
    <View style={styles.summary}>
      <IconTile icon={icon} tone={tone} size="large" />
      <Text variant="title" role="heading" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" align="center" style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: spacing.xs },
  title: { alignSelf: 'stretch', marginTop: spacing.md },
  message: { alignSelf: 'stretch' },
});
