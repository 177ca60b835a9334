import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ComponentProps, type ReactElement } from 'react';

import { BannerContext } from '../components/BannerContext';
import { OverlayHost } from '../components/OverlayHost';
import { StatusBanners } from '../pages/notSaved/StatusBanners';
import { useTheme } from '../theme/theme';
import type { StackParamList } from './types';

type NavigationShellProps = ComponentProps<typeof NavigationContainer<StackParamList>>;

const STATUS_BANNERS = <StatusBanners />;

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
    <NavigationContainer {...containerProps} theme={theme} documentTitle={{ enabled: false }}>
      <BannerContext value={STATUS_BANNERS}>
        <OverlayHost>{children}</OverlayHost>
      </BannerContext>
    </NavigationContainer>
  );
}
