import type { ComponentProps, ReactElement } from 'react';
import Svg, { Rect } from 'react-native-svg';

import type { Icon } from '../../components/icons';

/** A solid square. The icon set's outline reads as a checkbox, and its bold variant has a slash. */
export function StopIcon({ color }: ComponentProps<Icon>): ReactElement {
  return (
    <Svg width={12} height={12} viewBox="0 0 12 12">
      <Rect width={12} height={12} rx={3} fill={color} />
    </Svg>
  );
}
