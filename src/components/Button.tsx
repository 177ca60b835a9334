import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import type { Colors } from '../theme/colors';
import { DISABLED_OPACITY, radii, sizes, spacing } from '../theme/metrics';
import { useTheme } from '../theme/theme';
import type { Icon } from './icons';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';
import { useAsyncAction } from './useAsyncAction';

type ButtonVariant = 'primary' | 'secondary' | 'danger' | 'text';

export interface ButtonProps {
  label: string;
  /** The button is busy until a returned promise settles. */
  onPress(): unknown;
  variant?: ButtonVariant;
  size?: 'large' | 'small';
  icon?: Icon;
  /** For a label that holds a running clock. */
  tabular?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Disables the button and is printed under it. */
  disabledReason?: string;
  accessibilityLabel?: string;
}

const VARIANT_COLORS: Record<ButtonVariant, { background?: keyof Colors; content: keyof Colors }> =
  {
    primary: { background: 'primary', content: 'onPrimary' },
    secondary: { background: 'input', content: 'text' },
    danger: { background: 'badge', content: 'onBadge' },
    text: { content: 'accentText' },
  };

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'large',
  icon: ButtonIcon,
  tabular,
  busy = false,
  disabled = false,
  disabledReason,
  accessibilityLabel = label,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { isRunning, runAction } = useAsyncAction(onPress);
  const { background, content } = VARIANT_COLORS[variant];
  const isBusy = busy || isRunning;
  const isDisabled = disabled || Boolean(disabledReason);
  const isSmall = size === 'small' || variant === 'text';

  return (
    <View style={styles.container}>
      <ScalePressable
        label={accessibilityLabel}
        aria-busy={isBusy}
        accessibilityHint={disabledReason}
        disabled={isDisabled || isBusy}
        onPress={runAction}
        style={[
          styles.button,
          isSmall && styles.small,
          background ? { backgroundColor: colors[background] } : styles.text,
          isDisabled && styles.disabled,
        ]}
      >
        {isBusy ? (
          <ActivityIndicator color={colors[content]} />
        ) : (
          ButtonIcon && <ButtonIcon size={isSmall ? 18 : 20} color={colors[content]} />
        )}
        <Text
          variant={isSmall ? 'label' : 'button'}
          color={content}
          align="center"
          tabular={tabular}
          style={styles.label}
        >
          {label}
        </Text>
      </ScalePressable>
      {disabledReason ? (
        <Text variant="caption" align="center">
          {disabledReason}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 6,
    borderRadius: radii.card,
  },
  small: {
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.card,
    borderRadius: radii.pill,
  },
  text: { paddingHorizontal: spacing.xs },
  disabled: { opacity: DISABLED_OPACITY },
  label: { flexShrink: 1 },
});
