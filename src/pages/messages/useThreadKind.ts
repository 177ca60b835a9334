import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { type ParamListBase, useNavigation } from '@react-navigation/native';
import { useEffectEvent, useLayoutEffect } from 'react';

import { useUnreadCounts } from '../../offline/messages/threadHooks';
import { definePreference, usePreference } from '../../redux/preferencesSlice';
import type { ThreadKind } from '../../services/threads';

const kindPreference = definePreference<ThreadKind>('threadKind', 'internal');

/**
 * The kind of threads that the Messages tab lists. Opening the tab selects the other kind if only
 * that one has unread messages. A new message, or a return from a thread, selects nothing.
 */
export function useThreadKind(): [ThreadKind, (kind: ThreadKind) => void] {
  const navigation = useNavigation<BottomTabNavigationProp<ParamListBase>>();
  const [kind, setKind] = usePreference(kindPreference);
  const counts = useUnreadCounts();

  const selectUnreadKind = useEffectEvent(() => {
    const otherKind = kind === 'internal' ? 'client' : 'internal';
    if (counts[kind] === 0 && counts[otherKind] > 0) setKind(otherKind);
  });

  useLayoutEffect(() => {
    // The first press mounts the screen, so the listener receives only later ones.
    selectUnreadKind();
    return navigation.addListener('tabPress', () => {
      if (!navigation.isFocused()) selectUnreadKind();
    });
  }, [navigation]);

  return [kind, setKind];
}
