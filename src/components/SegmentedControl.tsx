import type { ReactElement } from 'react';
import { View } from 'react-native';

import { makeStyles } from '../theme/makeStyles';
import { radii, sizes, spacing } from '../theme/metrics';
import { CountBadge } from './CountBadge';
import { ScalePressable } from './ScalePressable';
import { getTabAccessibilityProps } from './tabAccessibility';
import { Text } from './Text';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange(value: Value): void;
  variant?: 'surface' | 'filled';
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
  variant = 'surface',
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={label} style={[styles.track, styles[variant]]}>
      {options.map((option, index) => {
        const isSelected = option.value === value;
        return (
          <ScalePressable
            key={option.value}
            {...getTabAccessibilityProps(index, options.length)}
            label={option.count ? `${option.label}, ${option.count}` : option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && styles.selected]}>
              <Text
                variant="label"
                color={isSelected ? 'onPrimary' : 'textSecondary'}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.4}
                style={styles.label}
              >
                {option.label}
              </Text>
              <CountBadge count={option.count ?? 0} />
            </View>
          </ScalePressable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: { flexDirection: 'row', paddingHorizontal: spacing.xs, borderRadius: radii.pill },
  surface: { backgroundColor: colors.surface },
  filled: { backgroundColor: colors.input },
  touchTarget: { flex: 1, minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
  segment: {
    minHeight: sizes.chip,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.pill,
  },
  selected: { backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
