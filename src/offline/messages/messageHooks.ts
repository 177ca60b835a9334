import { weakMapMemoize } from '@reduxjs/toolkit';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import type { Member } from '../../api/types';
import { useMember } from '../../redux/sessionHooks';
import type { Message } from '../../services/messageHistory';
import { useGetMessagesQuery, useLoadOlderMessagesMutation } from '../../services/threads';
import { useQueryState, type QueryState } from '../queryState';
import { useEntries, useIsCreationQueued } from '../queueHooks';
import type { QueueEntry } from '../writeQueueSlice';
import { sendMessage, type SendMessagePayload } from './messageWrites';
import { predictCreatedRequest, useRequestPrediction } from './requestHooks';
import { createRequest, type CreateRequestPayload } from './requestWrites';

/** A saved message, or a queued one, which has no position in the thread yet. */
export type ShownMessage = Omit<Message, 'sequence'>;

export interface ThreadMessages extends QueryState {
  /** What the server has, newest first. Undefined until it is loaded. */
  savedMessages: Message[] | undefined;
  /** The queued messages and requests and then the saved ones, newest first. */
  messages: ShownMessage[];
  /** Undefined once the thread's first message is loaded. */
  loadOlder: (() => void) | undefined;
  hasOlderFailed: boolean;
}

// Memoized so that a queued message keeps its identity while others are queued.
const predictMessage = weakMapMemoize(
  (
    { payload, ...entry }: QueueEntry<SendMessagePayload | CreateRequestPayload>,
    member: Member,
  ): ShownMessage => {
    const common = {
      authorUid: member.uid,
      authorName: member.displayName,
      sentAt: entry.createdAt,
    };
    if ('body' in payload) return { ...common, ...payload, kind: 'text', request: null };
    const request = predictCreatedRequest({ ...entry, payload }, member);
    const { id, question: body } = request;
    return { ...common, id, threadId: request.threadId, kind: 'request', body, request };
  },
);

function useQueuedMessages(threadId: string): ShownMessage[] {
  const member = useMember();
  const messageEntries = useEntries(sendMessage);
  const requestEntries = useEntries(createRequest);
  return useMemo(
    () =>
      [...messageEntries, ...requestEntries]
        .sort((a, b) => b.sequence - a.sequence)
        .map((entry) => predictMessage(entry, member))
        .filter((message) => message.threadId === threadId),
    [member, messageEntries, requestEntries, threadId],
  );
}

export function useThreadMessages(threadId: string): ThreadMessages {
  const isCreationQueued = useIsCreationQueued(threadId);
  const query = useGetMessagesQuery(isCreationQueued ? skipToken : threadId, {
    refetchOnMountOrArgChange: true,
  });
  const [loadOlderMessages, olderResult] = useLoadOlderMessagesMutation();
  const queuedMessages = useQueuedMessages(threadId);
  const predictRequest = useRequestPrediction();
  const savedMessages = query.currentData?.items;

  const messages = useMemo(() => {
    const savedIds = new Set(savedMessages?.map(({ id }) => id));
    return [...queuedMessages.filter(({ id }) => !savedIds.has(id)), ...(savedMessages ?? [])].map(
      (message) =>
        message.request ? { ...message, request: predictRequest(message.request) } : message,
    );
  }, [predictRequest, queuedMessages, savedMessages]);

  const beforeSequence = savedMessages?.at(-1)?.sequence ?? 1;
  const loadOlder = (): void => {
    if (!olderResult.isLoading) void loadOlderMessages({ threadId, beforeSequence });
  };
  return {
    savedMessages,
    messages,
    loadOlder: beforeSequence > 1 ? loadOlder : undefined,
    hasOlderFailed: olderResult.isError,
    ...useQueryState(query, savedMessages !== undefined || isCreationQueued),
  };
}
