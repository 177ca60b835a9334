import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { renderScreen } from '../../test/render';
import { Screen } from './Screen';
import { showToast } from './toast';

async function measureToastOffset({ tabBarHeight = 0, keyboardHeight = 0 }) {
  const keyboardState = { isVisible: keyboardHeight > 0, height: keyboardHeight };
  jest.mocked(useKeyboardState).mockImplementation((select) => select?.(keyboardState as never));
  await renderScreen(() => (
    <BottomTabBarHeightContext value={tabBarHeight}>
      <Screen variant="tab">{null}</Screen>
    </BottomTabBarHeightContext>
  ));
  act(() => showToast('Saved'));
  return StyleSheet.flatten(screen.getByTestId('toast').props.style).marginBottom;
}

it('stays above a tab bar that the timer makes taller', async () => {
  expect(await measureToastOffset({ tabBarHeight: 160 })).toBeGreaterThan(160);
});

it('stays above the keyboard', async () => {
  expect(await measureToastOffset({ keyboardHeight: 300 })).toBeGreaterThan(300);
});
