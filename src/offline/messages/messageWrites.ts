import type { Schemas } from '../../api/types';
import type { Message } from '../../services/messageHistory';
import type { ThreadKind, UnreadCounts } from '../../services/threads';
import { updateResponses } from '../responseCache';
import type { WriteDefinition } from '../writeDefinition';
import { storeMessages, storeReadMark } from './storeResponses';

export interface SendMessagePayload {
  id: string;
  threadId: string;
  body: string;
}

export const sendMessage: WriteDefinition<SendMessagePayload, Message> = {
  kind: 'sendMessage',
  describe: () => 'Message',
  getText: ({ body }) => body,
  getItemIds: ({ id }) => [id],
  getDependencyIds: ({ threadId }) => [threadId],
  toSocketMessage: (payload) => payload,
  storeResult: (message) => storeMessages([message]),
};

export interface MarkReadPayload {
  threadId: string;
  threadKind: ThreadKind;
  lastReadSequence: number;
  /** How many unread messages the mark clears. */
  readCount: number;
}

export function subtractReadCount(counts: UnreadCounts, mark: MarkReadPayload): UnreadCounts {
  const readCount = Math.min(mark.readCount, counts[mark.threadKind]);
  return {
    ...counts,
    [mark.threadKind]: counts[mark.threadKind] - readCount,
    total: counts.total - readCount,
  };
}

export const markThreadRead: WriteDefinition<MarkReadPayload, Schemas['ReadMarkRead']> = {
  kind: 'markThreadRead',
  describe: () => 'Mark a thread as read',
  getItemIds: () => [],
  toRequest: ({ threadId, lastReadSequence }) => ({
    url: `/threads/${threadId}/read-mark`,
    method: 'PUT',
    data: { lastReadSequence },
  }),
  storeResult:
    (readMark, { payload }) =>
    (dispatch) => {
      dispatch(
        updateResponses<UnreadCounts, void>('getUnreadCounts', (counts) =>
          subtractReadCount(counts, payload),
        ),
      );
      dispatch(storeReadMark(readMark));
    },
  isDiscardedOnRefusal: true,
};
