import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import { markThreadRead } from '../../offline/messages/messageWrites';
import { useQueuedWrite } from '../../offline/useWrite';
import { useAppSelector } from '../../redux/hooks';
import { useMember } from '../../redux/sessionHooks';
import { hasGap, type Message } from '../../services/messageHistory';
import type { Thread } from '../../services/threads';

/** Marks the loaded `messages` as read while the screen is in front and shows the newest one. */
export function useReadMark(thread: Thread, messages: Message[], isAtNewest: boolean): void {
  const { uid } = useMember();
  const isFocused = useIsFocused();
  const isForeground = useAppSelector((state) => state.connectivity.isForeground);
  const queueReadMark = useQueuedWrite(markThreadRead);
  const queuedSequenceRef = useRef(0);

  const { id: threadId, kind: threadKind, unreadCount: readCount } = thread;
  const lastReadSequence = messages.find(({ authorUid }) => authorUid !== uid)?.sequence ?? 0;
  const isDue =
    isFocused &&
    isForeground &&
    isAtNewest &&
    lastReadSequence > thread.lastReadSequence &&
    !hasGap({ items: messages });

  useEffect(() => {
    // The ref keeps a mark that the server refuses from being queued again and again.
    if (!isDue || lastReadSequence <= queuedSequenceRef.current) return;
    queuedSequenceRef.current = lastReadSequence;
    void queueReadMark({ threadId, threadKind, lastReadSequence, readCount });
  }, [isDue, lastReadSequence, queueReadMark, readCount, threadId, threadKind]);
}
