import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { Provider } from 'react-redux';

import type { AppStore } from '../store';
import { useAppStore } from './hooks';

const COVERED_UPDATE_DELAY_MS = 500;

interface FocusSource {
  isFocused(): boolean;
  addListener(event: 'focus', listener: () => void): () => void;
}

function createScreenStore(store: AppStore, navigation: FocusSource): AppStore {
  function subscribe(listener: () => void): () => void {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function notifyListener(): void {
      clearTimeout(timer);
      timer = undefined;
      listener();
    }
    const removeFocusListener = navigation.addListener('focus', notifyListener);
    const unsubscribe = store.subscribe(() => {
      if (navigation.isFocused()) notifyListener();
      else timer ??= setTimeout(notifyListener, COVERED_UPDATE_DELAY_MS);
    });
    return () => {
      clearTimeout(timer);
      removeFocusListener();
      unsubscribe();
    };
  }
  return { ...store, subscribe };
}

/**
 * Delays store updates while its screen is covered, so that a tap renders only the screen in front.
 * They are not held until focus, because a swipe back shows the screen before it has focus.
 */
export function ScreenStoreProvider({ children }: { children: ReactNode }): ReactElement {
  const store = useAppStore();
  const navigation = useNavigation();
  const screenStore = useMemo(() => createScreenStore(store, navigation), [store, navigation]);
  return <Provider store={screenStore}>{children}</Provider>;
}
