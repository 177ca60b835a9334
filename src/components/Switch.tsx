import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { makeStyles } from '../theme/makeStyles';
import { DISABLED_OPACITY, radii, sizes } from '../theme/metrics';
import { playSelectionHaptic } from './haptics';
import { ScalePressable } from './ScalePressable';

interface SwitchProps {
  label: string;
  value: boolean;
  onValueChange(value: boolean): void;
  disabled?: boolean;
}

const TRACK_WIDTH = 48;
const TRACK_PADDING = 2;
const THUMB_SIZE = 24;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

export function Switch({
  label,
  value,
  onValueChange,
  disabled = false,
}: SwitchProps): ReactElement {
  const styles = useStyles();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 150 }) }],
  }));
  return (
    <ScalePressable
      role="switch"
      label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => {
        playSelectionHaptic();
        onValueChange(!value);
      }}
      style={[styles.touchTarget, disabled && styles.disabled]}
    >
      <View style={[styles.track, value && styles.trackOn]}>
        <Animated.View style={[styles.thumb, thumbPosition]} />
      </View>
    </ScalePressable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  disabled: { opacity: DISABLED_OPACITY },
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: radii.pill,
    backgroundColor: colors.switchTrack,
  },
  trackOn: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.switchThumb,
  },
}));
