import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type TextProps, View } from 'react-native';

import { DISABLED_OPACITY, sizes, spacing } from '../theme/metrics';
import { type Tone, useTheme } from '../theme/theme';
import { ArrowRight2, type Icon } from './icons';
import { IconTile } from './IconTile';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';
import { useHasLargeText } from './useHasLargeText';

interface RowProps {
  title: string;
  subtitle?: string;
  /** The line that holds an email address, which is shortened in the middle instead of wrapped. */
  emailLine?: 'title' | 'subtitle';
  icon?: Icon;
  /** Draws `icon` in a tile of this tone. */
  tone?: Tone;
  leading?: ReactNode;
  value?: string;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  onPress?(): void;
  destructive?: boolean;
  /** Disables the row and replaces `subtitle`. */
  disabledReason?: string;
  /** Defaults to the row's texts. */
  label?: string;
  role?: 'button' | 'radio' | 'checkbox';
  checked?: boolean;
}

const EMAIL_TEXT_PROPS: TextProps = {
  numberOfLines: 1,
  ellipsizeMode: 'middle',
  maxFontSizeMultiplier: 1.5,
};

export function Row({
  title,
  subtitle,
  emailLine,
  icon: RowIcon,
  tone,
  leading,
  value,
  trailing,
  onPress,
  destructive = false,
  disabledReason,
  label,
  role,
  checked,
}: RowProps): ReactElement {
  const { colors } = useTheme();
  const hasLargeText = useHasLargeText();
  const isDisabled = Boolean(disabledReason);
  const description = disabledReason || subtitle;
  const hasChevron = onPress !== undefined && trailing === undefined && !destructive && !isDisabled;

  const content = (
    <>
      {leading}
      {RowIcon && (
        <View style={isDisabled && styles.disabled}>
          {tone ? (
            <IconTile icon={RowIcon} tone={tone} />
          ) : (
            <RowIcon size={22} color={destructive ? colors.danger : colors.accentText} />
          )}
        </View>
      )}
      <View style={styles.texts}>
        <Text
          {...(emailLine === 'title' && EMAIL_TEXT_PROPS)}
          variant={subtitle || tone ? 'rowTitle' : 'bodyMedium'}
          color={destructive ? 'danger' : 'text'}
          style={isDisabled && styles.disabled}
        >
          {title}
        </Text>
        {description ? (
          <Text {...(emailLine === 'subtitle' && EMAIL_TEXT_PROPS)} variant="secondary">
            {description}
          </Text>
        ) : null}
        {value && hasLargeText ? <Text variant="secondary">{value}</Text> : null}
      </View>
      {value && !hasLargeText ? (
        <Text variant="secondary" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && <ArrowRight2 size={16} color={colors.textSecondary} />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <ScalePressable
      label={label ?? [title, description, value].filter(Boolean).join(', ')}
      role={role}
      aria-checked={checked}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 11,
  },
  texts: { flex: 1 },
  value: { maxWidth: '50%' },
  disabled: { opacity: DISABLED_OPACITY },
});
