import { type ReactElement, useId } from 'react';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { logoColors } from '../theme/colors';

export function Logo({ size = 84 }: { size?: number }): ReactElement {
  const gradientId = useId();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" aria-hidden>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={logoColors.gradientStart} />
          <Stop offset="1" stopColor={logoColors.gradientEnd} />
        </LinearGradient>
      </Defs>
      <Rect width={100} height={100} rx={28} fill={`url(#${gradientId})`} />
      <Path
        d="m32 41 12 12 24-25"
        fill="none"
        stroke={logoColors.mark}
        strokeWidth={7.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Path d="M31 66h38M31 75h38" stroke={logoColors.mark} strokeWidth={4} strokeLinecap="round" />
    </Svg>
  );
}
