import type { IconProps } from 'iconsax-react-nativejs';
import type { ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';

// Iconsax has the tick and the cross only inside a circle or a square.

export function Check({ size = 24, color }: IconProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" fill="none">
      <Path
        d="m5.5 12.5 4.3 4.3 8.7-9.3"
        stroke={color}
        strokeWidth={2.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

export function Close({ size = 24, color }: IconProps): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" fill="none">
      <Path d="m6.5 6.5 11 11m0-11-11 11" stroke={color} strokeWidth={1.6} strokeLinecap="round" />
    </Svg>
  );
}
