import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement } from 'react';

import { HOME_ROUTE_NAMES, type Audience } from './audience';
import { collectScreens } from './collectScreens';
import { StaffTabs } from './StaffTabs';

const Stack = createNativeStackNavigator();

export function getStackScreens(audience: Audience): Record<string, ComponentType> {
  if (audience === 'admin') return { StaffTabs, ...collectScreens('staff', 'admin') };
  if (audience === 'staff') return { StaffTabs, ...collectScreens('staff') };
  return collectScreens(audience);
}

export function RootStack({ audience }: { audience: Audience }): ReactElement {
  return (
    <Stack.Navigator
      initialRouteName={HOME_ROUTE_NAMES[audience]}
      screenOptions={{ headerShown: false }}
    >
      {Object.entries(getStackScreens(audience)).map(([name, component]) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
