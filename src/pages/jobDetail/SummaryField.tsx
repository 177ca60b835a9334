import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ArrowDown2 } from '../../components/icons';
import { ScalePressable } from '../../components/ScalePressable';
import { Text } from '../../components/Text';
import { sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

interface SummaryFieldProps {
  label: string;
  value: string;
  /** Shown instead of `value` in a narrow window, or if `value` is too long for its column. */
  shortValue: string;
  caption?: string;
  valueColor?: 'danger';
  captionColor?: 'danger';
  disabled: boolean;
  onPress(): void;
}

/** At the default text size. In a narrower window, a full name or a date with its weekday wraps. */
const MIN_FULL_VALUE_WIDTH = 375;
const MAX_FULL_VALUE_LENGTH = 13;

/** A value of the summary card that opens its picker when pressed. */
export function SummaryField({
  label,
  value,
  shortValue,
  caption,
  valueColor,
  captionColor,
  disabled,
  onPress,
}: SummaryFieldProps): ReactElement {
  const { colors } = useTheme();
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = width / fontScale;
  const fitsFullValue =
    scaledWidth >= sizes.maxContentWidth ||
    (scaledWidth >= MIN_FULL_VALUE_WIDTH && value.length <= MAX_FULL_VALUE_LENGTH);
  const shownValue = fitsFullValue ? value : shortValue;
  return (
    <ScalePressable
      label={[`${label}: ${value}`, caption].filter(Boolean).join(', ')}
      disabled={disabled}
      onPress={onPress}
      style={styles.field}
    >
      <View style={styles.label}>
        <Text variant="caption">{label}</Text>
        {!disabled && <ArrowDown2 size={10} color={colors.textSecondary} />}
      </View>
      <Text variant="rowTitle" color={valueColor} numberOfLines={shownValue.includes(' ') ? 2 : 1}>
        {shownValue}
      </Text>
      {caption ? (
        <Text variant="caption" color={captionColor}>
          {caption}
        </Text>
      ) : null}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: sizes.touchTarget },
  label: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
