import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';

import { useUnreadCounts } from '../offline/messages/threadHooks';
import { useOfflineReadiness } from '../offline/useOfflineReadiness';
import { TimerBar } from '../pages/time/TimerBar';
import { ScreenStoreProvider } from '../redux/ScreenStoreProvider';
import { collectScreens } from './collectScreens';
import { TabBar } from './tabBar/TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

const TAB_NAMES: (keyof TabParamList)[] = ['Dashboard', 'Jobs', 'Clients', 'Messages', 'More'];

function StaffTabBar(props: BottomTabBarProps): ReactElement {
  const { total } = useUnreadCounts();
  return <TabBar {...props} unreadCount={total} accessory={<TimerBar />} />;
}

export function StaffTabs(): ReactElement {
  useOfflineReadiness();
  const screens = collectScreens('tabs');
  return (
    <Tab.Navigator
      tabBar={(props) => <StaffTabBar {...props} />}
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <ScreenStoreProvider>{children}</ScreenStoreProvider>}
    >
      {TAB_NAMES.map((name) => {
        const component = screens[name];
        return component && <Tab.Screen key={name} name={name} component={component} />;
      })}
    </Tab.Navigator>
  );
}
