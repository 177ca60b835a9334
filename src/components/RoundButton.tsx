import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { DISABLED_OPACITY, radii, sizes } from '../theme/metrics';
import { type Tone, useTheme } from '../theme/theme';
import { CountBadge } from './CountBadge';
import type { Icon } from './icons';
import { ScalePressable } from './ScalePressable';
import { useAsyncAction } from './useAsyncAction';

interface RoundButtonProps {
  icon: Icon;
  label: string;
  onPress(): unknown;
  variant?: 'surface' | 'primary' | 'filled';
  /** Replaces the colors of `variant`. */
  tone?: Tone;
  disabled?: boolean;
  badgeCount?: number;
}

export function RoundButton({
  icon: ButtonIcon,
  label,
  onPress,
  variant = 'surface',
  tone,
  disabled = false,
  badgeCount = 0,
}: RoundButtonProps): ReactElement {
  const { colors, tones } = useTheme();
  const { isRunning, runAction } = useAsyncAction(onPress);
  const variantColors = {
    surface: { background: colors.surface, text: colors.text },
    filled: { background: colors.input, text: colors.text },
    primary: { background: colors.primary, text: colors.onPrimary },
  };
  const { background, text } = tone ? tones[tone] : variantColors[variant];

  return (
    <ScalePressable
      label={label}
      aria-busy={isRunning}
      disabled={disabled}
      onPress={runAction}
      style={[styles.button, { backgroundColor: background }, disabled && styles.disabled]}
    >
      {isRunning ? <ActivityIndicator color={text} /> : <ButtonIcon size={22} color={text} />}
      <View style={styles.badge}>
        <CountBadge count={badgeCount} />
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  disabled: { opacity: DISABLED_OPACITY },
  badge: { position: 'absolute', top: -2, right: -2 },
});
