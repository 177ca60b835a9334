import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback, useMemo } from 'react';

import { isNotFoundError } from '../../api/apiError';
import { parseInstant } from '../../domain/calendarDate';
import { useAppSelector } from '../../redux/hooks';
import { useMember } from '../../redux/sessionHooks';
import { flattenPages } from '../../services/base';
import {
  useGetThreadQuery,
  useGetThreadsInfiniteQuery,
  useGetUnreadCountsQuery,
  type Thread,
  type ThreadFilters,
  type UnreadCounts,
} from '../../services/threads';
import {
  usePagedQueryState,
  useQueryState,
  type PagedQueryState,
  type QueryState,
} from '../queryState';
import { useEntries, useIsCreationQueued } from '../queueHooks';
import { useStableFilters } from '../useStableFilters';
import { selectKnownThread } from './knownThreads';
import { markThreadRead, sendMessage, subtractReadCount } from './messageWrites';

const NO_UNREAD_MESSAGES: UnreadCounts = { internal: 0, client: 0, total: 0 };

/** Returns a function that applies the pending read marks and messages to a thread. */
function useThreadPrediction(): (thread: Thread) => Thread {
  const { uid: authorUid, displayName: authorName } = useMember();
  const readMarks = useEntries(markThreadRead);
  const messages = useEntries(sendMessage);
  return useCallback(
    (savedThread) => {
      let thread = savedThread;
      for (const { payload } of readMarks) {
        const { threadId, lastReadSequence } = payload;
        if (threadId !== thread.id || lastReadSequence <= thread.lastReadSequence) continue;
        const laterCount = Math.max(0, thread.lastSequence - lastReadSequence);
        const unreadCount = Math.min(thread.unreadCount, laterCount);
        thread = { ...thread, lastReadSequence, unreadCount };
      }
      for (const { payload, createdAt, error } of messages) {
        if (payload.threadId !== thread.id || error) continue;
        const lastMessage = { kind: 'text', authorUid, authorName, body: payload.body } as const;
        thread = { ...thread, lastMessage, lastMessageAt: createdAt };
      }
      return thread;
    },
    [authorName, authorUid, messages, readMarks],
  );
}

function getActivityTimeMs({ lastMessageAt }: Thread): number {
  return lastMessageAt === null ? 0 : parseInstant(lastMessageAt);
}

export function useThreadList(
  filters: ThreadFilters,
): PagedQueryState & { threads: Thread[] | undefined } {
  const query = useGetThreadsInfiniteQuery(useStableFilters(filters));
  const predictThread = useThreadPrediction();
  // While a search loads, the previous result of the same kind stays on screen.
  const isSameKind = query.data?.pages[0]?.items[0]?.kind === filters.kind;
  const data = query.currentData ?? (isSameKind && !query.error ? query.data : undefined);
  const threads = useMemo(
    () =>
      data &&
      // A thread that moves between two page requests is in both pages.
      [...new Map(flattenPages(data).map((thread) => [thread.id, thread])).values()]
        .map(predictThread)
        .sort((a, b) => getActivityTimeMs(b) - getActivityTimeMs(a)),
    [data, predictThread],
  );
  return { threads, ...usePagedQueryState(query, threads !== undefined) };
}

/** `thread` is undefined while it loads, and when the server does not show it to the member. */
export function useThread(threadId: string): QueryState & { thread: Thread | undefined } {
  const query = useGetThreadQuery(useIsCreationQueued(threadId) ? skipToken : threadId);
  const predictThread = useThreadPrediction();
  const savedThread = useAppSelector((state) =>
    isNotFoundError(query.error)
      ? undefined
      : (query.currentData ?? selectKnownThread(state, threadId)),
  );
  const thread = useMemo(
    () => savedThread && predictThread(savedThread),
    [predictThread, savedThread],
  );
  return { thread, ...useQueryState(query, thread !== undefined) };
}

export function useUnreadCounts(): UnreadCounts {
  const { data = NO_UNREAD_MESSAGES } = useGetUnreadCountsQuery();
  return useEntries(markThreadRead).reduce(
    (counts, { payload }) => subtractReadCount(counts, payload),
    data,
  );
}
