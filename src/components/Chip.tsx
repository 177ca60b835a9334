import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import { ArrowDown2 } from './icons';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress(): void;
  selected?: boolean;
  hasMenu?: boolean;
  variant?: 'surface' | 'filled';
}

export function Chip({
  label,
  onPress,
  selected = false,
  hasMenu = false,
  variant = 'surface',
}: ChipProps): ReactElement {
  const { colors } = useTheme();
  const idleBackground = variant === 'surface' ? colors.surface : colors.input;
  const contentColor = selected ? 'onPrimary' : 'text';
  return (
    <ScalePressable
      label={label}
      aria-selected={selected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, { backgroundColor: selected ? colors.primary : idleBackground }]}>
        <Text variant="section" color={contentColor} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {hasMenu && <ArrowDown2 size={14} color={colors[contentColor]} />}
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: {
    minHeight: sizes.touchTarget,
    maxWidth: 260,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    minHeight: sizes.chip,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.card,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
