import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useTheme } from '../../theme/theme';

interface DonutChartProps {
  segments: { key: string; value: number; color: string }[];
  /** Shown in the middle. */
  children: ReactNode;
}

const SIZE = 120;
const CENTER = SIZE / 2;
const STROKE_WIDTH = 15;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const GAP_LENGTH = 3;

export function DonutChart({ segments, children }: DonutChartProps): ReactElement {
  const { colors } = useTheme();
  const shownSegments = segments.filter((segment) => segment.value > 0);
  const sumValues = (endIndex?: number): number =>
    shownSegments.slice(0, endIndex).reduce((total, segment) => total + segment.value, 0);
  const lengthPerUnit = CIRCUMFERENCE / sumValues();
  const gapLength = shownSegments.length > 1 ? GAP_LENGTH : 0;
  const ring = { cx: CENTER, cy: CENTER, r: RADIUS, strokeWidth: STROKE_WIDTH, fill: 'none' };

  return (
    <View style={styles.chart}>
      <Svg width={SIZE} height={SIZE} style={styles.ring}>
        {shownSegments.length === 0 && <Circle {...ring} stroke={colors.input} />}
        {shownSegments.map(({ key, value, color }, index) => (
          <Circle
            key={key}
            {...ring}
            stroke={color}
            strokeDasharray={[Math.max(value * lengthPerUnit - gapLength, 1), CIRCUMFERENCE]}
            strokeDashoffset={-sumValues(index) * lengthPerUnit}
          />
        ))}
      </Svg>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
