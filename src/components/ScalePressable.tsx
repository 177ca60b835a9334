import { type ReactElement, useRef } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type View,
  type ViewStyle,
} from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { setLastPressedControl } from './lastPressedControl';

interface ScalePressableProps extends Omit<PressableProps, 'style'> {
  /** The name that a screen reader announces. */
  label: string;
  style?: StyleProp<ViewStyle>;
}

export function ScalePressable({
  label,
  role = 'button',
  style,
  onPress,
  ...props
}: ScalePressableProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const ref = useRef<View>(null);
  return (
    <Pressable
      ref={ref}
      role={role}
      aria-label={label}
      {...props}
      onPress={(event) => {
        setLastPressedControl(ref);
        onPress?.(event);
      }}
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
