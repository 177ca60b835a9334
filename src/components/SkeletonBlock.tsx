import type { ReactElement } from 'react';
import { type DimensionValue, View } from 'react-native';

import { radii } from '../theme/metrics';
import { useTheme } from '../theme/theme';

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: number;
  /** `surface` is for a block on the screen's background rather than in a card. */
  color?: 'input' | 'border' | 'surface';
  radius?: keyof typeof radii;
}

/** The placeholder of a text, tile or control that is loading. */
export function SkeletonBlock({
  width,
  height,
  color = 'input',
  radius = 'pill',
}: SkeletonBlockProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={{ width, height, borderRadius: radii[radius], backgroundColor: colors[color] }} />
  );
}
