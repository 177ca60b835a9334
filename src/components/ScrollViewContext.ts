import { createContext } from 'react';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import type { AnimatedRef } from 'react-native-reanimated';

/** The scroll view of the enclosing `Screen`, which scrolls when a drag nears its edge. */
export const ScrollViewContext = createContext<AnimatedRef<KeyboardAwareScrollViewRef> | undefined>(
  undefined,
);
