import { type AccessibilityProps, Platform } from 'react-native';

/** iOS has no trait for the role `tab`, so VoiceOver gets the role and position as the value. */
export function getTabAccessibilityProps(index: number, tabCount: number): AccessibilityProps {
  return {
    role: 'tab',
    'aria-valuetext': Platform.OS === 'ios' ? `tab, ${index + 1} of ${tabCount}` : undefined,
  };
}
