import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { Clock } from './icons';
import { Text } from './Text';

export function PendingMark(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.mark}>
      <Clock size={13} color={colors.textSecondary} />
      <Text variant="caption">Pending</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
