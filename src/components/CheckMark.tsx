import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { radii } from '../theme/metrics';
import { type Tone, useTheme } from '../theme/theme';
import { Check } from './icons';

export interface CheckMarkProps {
  checked: boolean;
  /** Highlights the unchecked mark. */
  tone?: Tone;
  shape?: 'circle' | 'square';
}

export const CHECK_MARK_SIZE = 26;

export function CheckMark({ checked, tone, shape = 'circle' }: CheckMarkProps): ReactElement {
  const { colors, tones } = useTheme();
  const fillAnimation = useAnimatedStyle(() => ({
    opacity: withTiming(checked ? 1 : 0, { duration: 120 }),
    transform: [{ scale: withTiming(checked ? 1 : 0.5, { duration: 180 }) }],
  }));
  const isCircle = shape === 'circle';
  const fillColor = isCircle ? colors.success : colors.primary;
  const idleColor = tones[tone ?? 'neutral'].graphic;

  return (
    <View style={styles.mark}>
      <View
        style={[
          styles.layer,
          styles[shape],
          styles.outline,
          { borderColor: checked ? fillColor : idleColor },
          tone && !checked && { boxShadow: `0 0 0 4px ${tones[tone].background}` },
        ]}
      />
      <Animated.View
        style={[styles.layer, styles[shape], { backgroundColor: fillColor }, fillAnimation]}
      >
        <Check size={16} color={colors.onPrimary} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  mark: { width: CHECK_MARK_SIZE, height: CHECK_MARK_SIZE },
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  outline: { borderWidth: 2 },
  circle: { borderRadius: radii.pill },
  square: { margin: 1, borderRadius: radii.small },
});
