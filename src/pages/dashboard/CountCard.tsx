import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '../../components/Card';
import type { Icon } from '../../components/icons';
import { IconTile } from '../../components/IconTile';
import { Text } from '../../components/Text';
import { formatNumber } from '../../domain/number';
import { spacing } from '../../theme/metrics';
import type { Tone } from '../../theme/theme';
import { typography } from '../../theme/typography';

interface CountCardProps {
  label: string;
  count: number;
  icon: Icon;
  tone: Tone;
  onPress(): void;
}

export function CountCard({ label, count, icon, tone, onPress }: CountCardProps): ReactElement {
  const countText = formatNumber(count);
  return (
    <Card variant="summary" label={`${label}, ${countText}`} onPress={onPress} style={styles.card}>
      <IconTile icon={icon} tone={tone} />
      <View>
        <Text
          variant={countText.length > 3 ? 'title' : 'number'}
          color={tone === 'danger' && count > 0 ? 'danger' : 'heading'}
          tabular
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.count}
        >
          {countText}
        </Text>
        <Text variant="caption">{label}</Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: spacing.sm, padding: spacing.card, paddingRight: spacing.sm },
  count: { lineHeight: typography.number.lineHeight },
});
