import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '../theme/theme';
import { useAsyncAction } from './useAsyncAction';

/** Returns a control that spins only for a refresh that the user started. */
export function useRefreshControl(
  onRefresh: (() => unknown) | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const { colors } = useTheme();
  const { isRunning, runAction } = useAsyncAction(onRefresh);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRunning}
      onRefresh={runAction}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
