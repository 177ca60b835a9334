import { useWindowDimensions } from 'react-native';

import { sizes } from '../theme/metrics';

/** True when a narrow window or a large text size leaves a line less text than a usual phone. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width < sizes.minRegularWidth * fontScale;
}
