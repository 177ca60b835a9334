import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { renderScreen } from '../../test/render';
import { Button } from './Button';
import { Screen } from './Screen';
import { Sheet } from './Sheet';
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

function SheetOpener() {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Log time" onPress={() => setIsOpen(true)} />
      <Sheet visible={isOpen} title="New entry" onClose={() => setIsOpen(false)} />
    </>
  );
}

it('hides when a sheet opens', async () => {
  await renderScreen(SheetOpener);
  act(() => showToast('Step done', { onUndo: jest.fn() }));

  fireEvent.press(screen.getByRole('button', { name: 'Log time' }));

  expect(screen.queryByText('Step done')).toBeNull();
});

it('shows over a sheet that is already open', async () => {
  await renderScreen(SheetOpener);
  fireEvent.press(screen.getByRole('button', { name: 'Log time' }));

  act(() => showToast('Saved'));

  expect(screen.getByText('Saved')).toBeOnTheScreen();
});
