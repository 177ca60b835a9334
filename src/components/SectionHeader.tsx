import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import type { Icon } from './icons';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  action?: { label: string; onPress(): void; icon?: Icon; accessibilityLabel?: string };
  trailingText?: string;
}

export function SectionHeader({ title, action, trailingText }: SectionHeaderProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.header}>
      <Text variant="section" role="heading" style={styles.title}>
        {title}
      </Text>
      {trailingText ? <Text variant="section">{trailingText}</Text> : null}
      {action && (
        <ScalePressable
          label={action.accessibilityLabel ?? action.label}
          onPress={action.onPress}
          style={styles.action}
        >
          <Text variant="section" color="accentText">
            {action.label}
          </Text>
          {action.icon && <action.icon size={14} color={colors.accentText} />}
        </ScalePressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margins give the action a full touch target without spreading the sections.
  header: {
    minHeight: sizes.touchTarget,
    marginTop: -spacing.sm,
    marginBottom: -spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1, paddingVertical: spacing.md },
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
});
