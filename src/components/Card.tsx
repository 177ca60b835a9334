import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { makeStyles } from '../theme/makeStyles';
import { radii, spacing } from '../theme/metrics';
import { ScalePressable } from './ScalePressable';

type CardProps = {
  variant?: 'default' | 'summary';
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
} & ({ onPress?: undefined; label?: undefined } | { onPress(): void; label: string });

export function Card({
  variant = 'default',
  style,
  children,
  onPress,
  label,
}: CardProps): ReactElement {
  const styles = useCardStyles();
  const cardStyle = [styles.card, variant === 'summary' && styles.summary, style];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <ScalePressable label={label} onPress={onPress} style={cardStyle}>
      {children}
    </ScalePressable>
  );
}

export const useCardStyles = makeStyles(({ colors }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.card,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  summary: { padding: spacing.lg, borderRadius: radii.summary },
}));
