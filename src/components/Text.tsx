import type { ReactElement, Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import type { Colors } from '../theme/colors';
import { useTheme } from '../theme/theme';
import { getMaxFontScale, type TextVariant, typography } from '../theme/typography';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: keyof Colors;
  align?: 'left' | 'center' | 'right';
  /** Uses digits of equal width, for numbers that align or change. */
  tabular?: boolean;
  ref?: Ref<NativeText>;
}

const DEFAULT_COLORS: Partial<Record<TextVariant, keyof Colors>> = {
  display: 'heading',
  number: 'heading',
  tabTitle: 'heading',
  title: 'heading',
  smallTitle: 'heading',
  secondary: 'textSecondary',
  section: 'textSecondary',
  caption: 'textSecondary',
  fieldLabel: 'textSecondary',
};

export function Text({
  variant = 'body',
  color,
  align,
  tabular,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={getMaxFontScale(variant)}
      {...props}
      style={[
        styles.text,
        typography[variant],
        { color: colors[color ?? DEFAULT_COLORS[variant] ?? 'text'], textAlign: align },
        tabular && styles.tabular,
        props.adjustsFontSizeToFit && styles.shrinkable,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { minWidth: 0 },
  tabular: { fontVariant: ['tabular-nums'] },
  // iOS shrinks the font but not a fixed line height, so text that misses by rounding never fits.
  shrinkable: { lineHeight: undefined },
});
