import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator();

function EmptyScreen() {
  return null;
}

function renderTabs(unreadCount: number) {
  render(
    <NavigationContainer>
      <Tabs.Navigator
        screenOptions={{ headerShown: false }}
        tabBar={(props) => <TabBar {...props} unreadCount={unreadCount} />}
      >
        {['Dashboard', 'Messages', 'More'].map((name) => (
          <Tabs.Screen key={name} name={name} component={EmptyScreen} />
        ))}
      </Tabs.Navigator>
    </NavigationContainer>,
  );
}

afterEach(() => jest.restoreAllMocks());

it('selects the tab that is pressed', () => {
  renderTabs(0);

  fireEvent.press(screen.getByRole('tab', { name: 'More' }));

  expect(screen.getByRole('tab', { selected: true })).toHaveAccessibleName('More');
});

it('tells VoiceOver the role and position of a tab', () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  renderTabs(0);

  expect(screen.getByRole('tab', { name: 'Messages' })).toHaveAccessibilityValue({
    text: 'tab, 2 of 3',
  });
});

it('announces the unread count on the Messages tab', () => {
  renderTabs(3);

  expect(screen.getByRole('tab', { name: 'Messages, 3 unread' })).toBeVisible();
});
