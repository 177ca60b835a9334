import { useRef, useState, type RefObject } from 'react';
import type { FlatList, NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import type { TimelineItem } from './timeline';

/** Within this offset of the inverted list, the newest message counts as visible. */
export const NEWEST_MESSAGE_OFFSET = 120;

export interface MessageScroll {
  listRef: RefObject<FlatList<TimelineItem> | null>;
  isAtNewest: boolean;
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  scrollToNewest(): void;
}

export function useMessageScroll(): MessageScroll {
  const listRef = useRef<FlatList<TimelineItem>>(null);
  const [isAtNewest, setIsAtNewest] = useState(true);
  return {
    listRef,
    isAtNewest,
    onScroll: (event) => setIsAtNewest(event.nativeEvent.contentOffset.y <= NEWEST_MESSAGE_OFFSET),
    scrollToNewest: () => listRef.current?.scrollToOffset({ offset: 0, animated: false }),
  };
}
