import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, spacing } from '../theme/metrics';
import { type Tone, useTheme } from '../theme/theme';
import { ArrowDown2, type Icon } from './icons';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: Icon;
  struckThrough?: boolean;
  onPress?(): void;
  accessibilityLabel?: string;
}

const BADGE_HEIGHT = 24;

export function Badge({
  label,
  tone = 'neutral',
  icon: BadgeIcon,
  struckThrough,
  onPress,
  accessibilityLabel = label,
}: BadgeProps): ReactElement {
  const { background, text } = useTheme().tones[tone];
  const badge = (
    <View style={[styles.badge, { backgroundColor: background }]}>
      {BadgeIcon && <BadgeIcon size={14} color={text} variant="Bold" />}
      <Text
        variant="badge"
        style={[styles.label, { color: text }, struckThrough && styles.struckThrough]}
      >
        {label}
      </Text>
      {onPress && <ArrowDown2 size={12} color={text} />}
    </View>
  );
  if (!onPress) return badge;
  return (
    <ScalePressable label={accessibilityLabel} onPress={onPress} style={styles.touchTarget}>
      {badge}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  badge: {
    minHeight: BADGE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
  struckThrough: { textDecorationLine: 'line-through' },
  touchTarget: {
    minHeight: sizes.touchTarget,
    marginVertical: (BADGE_HEIGHT - sizes.touchTarget) / 2,
    justifyContent: 'center',
  },
});
