import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';

import { useTheme } from '../theme/theme';

const GRADIENTS = [
  { ellipse: { cx: 95, cy: 2, rx: 98, ry: 50 }, opacity: 0.36 },
  { ellipse: { cx: 5, cy: 88, rx: 96, ry: 43 }, opacity: 0.16 },
];

export function ScreenBackground(): ReactElement {
  const { colors, isDark } = useTheme();
  const id = useId();
  return (
    <View aria-hidden style={[styles.background, { backgroundColor: colors.background }]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          {GRADIENTS.map(({ opacity }, index) => (
            <RadialGradient key={index} id={`${id}${index}`}>
              <Stop
                offset="0"
                stopColor={colors.backgroundGradient}
                stopOpacity={isDark ? opacity * 0.7 : opacity}
              />
              <Stop offset="1" stopColor={colors.backgroundGradient} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {GRADIENTS.map(({ ellipse }, index) => (
          <Ellipse key={index} {...ellipse} fill={`url(#${id}${index})`} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  background: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
