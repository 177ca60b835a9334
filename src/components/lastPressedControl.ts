import type { RefObject } from 'react';
import type { View } from 'react-native';

export type ControlRef = RefObject<View | null>;

// React Native cannot tell which view has the screen reader's focus. The last one pressed had it.
let lastPressedControl: ControlRef | null = null;

export function setLastPressedControl(control: ControlRef): void {
  lastPressedControl = control;
}

export function getLastPressedControl(): ControlRef | null {
  return lastPressedControl;
}
