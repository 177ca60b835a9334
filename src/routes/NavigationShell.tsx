import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useEffect, useMemo, type ComponentProps, type ReactElement } from 'react';

import { BannerContext } from '../components/BannerContext';
import { OverlayHost } from '../components/OverlayHost';
import { hideUndoToast } from '../components/toast';
import { useRefusedEntries } from '../offline/queueHooks';
import { StatusBanners } from '../pages/notSaved/StatusBanners';
import { useTheme } from '../theme/theme';
import type { StackParamList } from './types';

type NavigationShellProps = ComponentProps<typeof NavigationContainer<StackParamList>>;

const STATUS_BANNERS = <StatusBanners />;

/** Undo must not be offered for a write that the server has refused. */
function UndoToastGuard(): null {
  const refusedCount = useRefusedEntries().length;
  useEffect(hideUndoToast, [refusedCount]);
  return null;
}

/** Surrounds a navigator with its theme, the banners of every screen, sheets and toasts. */
export function NavigationShell({
  children,
  ...containerProps
}: NavigationShellProps): ReactElement {
  const { colors, isDark } = useTheme();
  const theme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);
  return (
    <NavigationContainer
      {...containerProps}
      theme={theme}
      documentTitle={{ enabled: false }}
      onStateChange={hideUndoToast}
    >
      <BannerContext value={STATUS_BANNERS}>
        <OverlayHost>{children}</OverlayHost>
      </BannerContext>
      <UndoToastGuard />
    </NavigationContainer>
  );
}
