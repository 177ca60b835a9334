import { memo, type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../theme/theme';

const GRADIENTS = [
  { cx: '95%', cy: '2%', r: '62%', opacity: 0.38 },
  { cx: '5%', cy: '88%', r: '58%', opacity: 0.17 },
];

export const ScreenBackground = memo(function ScreenBackground(): ReactElement {
  const { colors, isDark } = useTheme();
  const id = useId();
  return (
    <View aria-hidden style={[styles.background, { backgroundColor: colors.background }]}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Defs>
          {GRADIENTS.map(({ opacity, ...geometry }, index) => (
            <RadialGradient key={index} id={`${id}${index}`} {...geometry}>
              <Stop
                offset="0"
                stopColor={colors.backgroundGradient}
                stopOpacity={isDark ? opacity * 0.7 : opacity}
              />
              <Stop offset="1" stopColor={colors.backgroundGradient} stopOpacity={0} />
            </RadialGradient>
          ))}
        </Defs>
        {GRADIENTS.map((_, index) => (
          <Rect key={index} width={100} height={100} fill={`url(#${id}${index})`} />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  background: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
