import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../theme/metrics';
import { type Tone, useTheme } from '../theme/theme';

interface StepBarProps {
  doneCount: number;
  stepCount: number;
  tone: Tone;
}

const MAX_SPACED_STEP_COUNT = 16;

const Segment = memo(function Segment({ color }: { color: string }): ReactElement {
  return <View style={[styles.segment, { backgroundColor: color }]} />;
});

export function StepBar({ doneCount, stepCount, tone }: StepBarProps): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <View aria-hidden style={[styles.bar, stepCount > MAX_SPACED_STEP_COUNT && styles.dense]}>
      {Array.from({ length: stepCount }, (_, index) => (
        <Segment key={index} color={index < doneCount ? tones[tone].graphic : colors.border} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: spacing.xs },
  dense: { gap: 1 },
  segment: { flex: 1, height: 5, borderRadius: radii.pill },
});
