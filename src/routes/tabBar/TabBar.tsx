import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, use } from 'react';
import { useWindowDimensions, View } from 'react-native';

import {
  Briefcase,
  Category,
  Home2,
  type Icon,
  Messages2,
  Profile2User,
} from '../../components/icons';
import { makeStyles } from '../../theme/makeStyles';
import { radii, sizes, spacing } from '../../theme/metrics';
import { TabButton } from './TabButton';

interface TabBarProps extends BottomTabBarProps {
  /** Shown on the Messages tab. */
  unreadCount: number;
  /** Floats above the tabs. */
  accessory?: ReactNode;
}

const TAB_ICONS: Record<string, Icon> = {
  Dashboard: Home2,
  Jobs: Briefcase,
  Clients: Profile2User,
  Messages: Messages2,
};

/** Floats over the screens and reports its height, which they add to their bottom padding. */
export function TabBar({
  state,
  navigation,
  insets,
  unreadCount,
  accessory,
}: TabBarProps): ReactElement {
  const styles = useStyles();
  const isNarrow = useWindowDimensions().width < sizes.minRegularWidth;
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  const tabs = state.routes.map((route, index) => (
    <TabButton
      key={route.key}
      title={route.name}
      icon={TAB_ICONS[route.name] ?? Category}
      index={index}
      tabCount={state.routes.length}
      isSelected={index === state.index}
      unreadCount={route.name === 'Messages' ? unreadCount : 0}
      onPress={() => {
        const event = navigation.emit({
          type: 'tabPress',
          target: route.key,
          canPreventDefault: true,
        });
        if (!event.defaultPrevented) navigation.navigate(route.name, route.params);
      }}
    />
  ));

  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[
        styles.container,
        isNarrow && styles.narrowContainer,
        { paddingBottom: Math.max(insets.bottom, spacing.md) },
      ]}
    >
      {accessory}
      <View role="tablist" style={styles.tabs}>
        <View style={[styles.pill, styles.mainPill]}>{tabs.slice(0, -1)}</View>
        <View style={[styles.pill, styles.lastPill]}>{tabs.slice(-1)}</View>
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  container: {
    position: 'absolute',
    bottom: 0,
    alignSelf: 'center',
    width: '100%',
    maxWidth: 520,
    gap: 10,
    paddingHorizontal: spacing.card,
    pointerEvents: 'box-none',
  },
  narrowContainer: { paddingHorizontal: spacing.sm },
  tabs: { flexDirection: 'row', gap: spacing.sm },
  pill: {
    height: sizes.tabBar,
    flexDirection: 'row',
    padding: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.tabBar,
    boxShadow: colors.floatingShadow,
  },
  mainPill: { flex: 1 },
  lastPill: { width: sizes.tabBar },
}));
