import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ArrowDown2 } from '../../components/icons';
import { ScalePressable } from '../../components/ScalePressable';
import { Text } from '../../components/Text';
import { sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/theme';

interface SummaryFieldProps {
  label: string;
  value: string;
  caption?: string;
  valueColor?: 'danger';
  captionColor?: 'danger';
  disabled: boolean;
  onPress(): void;
}

/** A value of the summary card that opens its picker when pressed. */
export function SummaryField({
  label,
  value,
  caption,
  valueColor,
  captionColor,
  disabled,
  onPress,
}: SummaryFieldProps): ReactElement {
  const { colors } = useTheme();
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
        {value}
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
