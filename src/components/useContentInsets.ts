import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, use } from 'react';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes, spacing } from '../theme/metrics';

/** True inside a `Screen` whose footer already clears the bottom edge. */
export const HasFooterContext = createContext(false);

/** The height that the tab bar, or else the home indicator, covers at the bottom of the screen. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  return Math.max(use(BottomTabBarHeightContext) ?? 0, insets.bottom);
}

/** The screen margin: less on a narrow phone, and more on a tablet to center the content. */
export function useScreenMargin(): number {
  const { width } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const baseMargin = width < sizes.minRegularWidth ? spacing.lg : spacing.screen;
  const minMargin = baseMargin + Math.max(insets.left, insets.right);
  return Math.max(minMargin, (width - sizes.maxContentWidth) / 2);
}

/** The padding for the content of a scroll view that fills a `Screen`. */
export function useContentInsets(): { paddingHorizontal: number; paddingBottom: number } {
  const bottomInset = useBottomInset();
  return {
    paddingHorizontal: useScreenMargin(),
    paddingBottom: spacing.lg + (use(HasFooterContext) ? 0 : bottomInset),
  };
}
