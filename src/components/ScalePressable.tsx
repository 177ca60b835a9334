import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

interface ScalePressableProps extends Omit<PressableProps, 'style'> {
  /** The name that a screen reader announces. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function ScalePressable({
  label,
  role = 'button',
  style,
  ...props
}: ScalePressableProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  return (
    <Pressable
      role={role}
      aria-label={label}
      {...props}
      style={({ pressed }) => [
        style,
        pressed && styles.dimmed,
        pressed && !isMotionReduced && styles.scaled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  dimmed: { opacity: 0.8 },
  scaled: { transform: [{ scale: 0.98 }] },
});
