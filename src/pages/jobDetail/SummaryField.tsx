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
  /** Shown instead of `value` in a narrow window. */
  shortValue: string;
  caption?: string;
  valueColor?: 'danger';
  captionColor?: 'danger';
  disabled: boolean;
  onPress(): void;
}

/** In a narrower window, a full name or a date with its weekday wraps onto a second line. */
const MIN_FULL_VALUE_WIDTH = 375;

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
  const { width } = useWindowDimensions();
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
      <Text variant="rowTitle" color={valueColor} numberOfLines={2}>
        {width < MIN_FULL_VALUE_WIDTH ? shortValue : value}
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
