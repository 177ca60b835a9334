import type { ComponentProps, ReactElement } from 'react';

import { type Icon, Stop } from '../../components/icons';

/** Filled, because the outline reads as an unticked checkbox. */
export function StopIcon({ color }: ComponentProps<Icon>): ReactElement {
  return <Stop size={14} color={color} variant="Bold" />;
}
