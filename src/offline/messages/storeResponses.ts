/** Stores what the server sent, by acknowledgement or by event, in every result that shows it. */
import type { CountedPage, Page, Schemas } from '../../api/types';
import type { AppThunk } from '../../redux/hooks';
import { api, flattenPages, type PagedData } from '../../services/base';
import {
  addMessages,
  hasGap,
  type Message,
  type MessageHistory,
} from '../../services/messageHistory';
import {
  matchesRequestFilters,
  type ClientRequest,
  type RequestFilters,
} from '../../services/requests';
import type { Thread } from '../../services/threads';
import { refetchRequested } from '../refetch';
import { updateResponses } from '../responseCache';

type RequestPages = PagedData<CountedPage<ClientRequest>>;

function updateThread(threadId: string, update: (thread: Thread) => Thread): AppThunk {
  const updateIfMatching = (thread: Thread): Thread =>
    thread.id === threadId ? update(thread) : thread;
  const updatePages = (data: PagedData<Page<Thread>>): PagedData<Page<Thread>> => {
    if (!flattenPages(data).some(({ id }) => id === threadId)) return data;
    const pages = data.pages.map((page) => ({ ...page, items: page.items.map(updateIfMatching) }));
    return { ...data, pages };
  };
  return (dispatch) => {
    dispatch(updateResponses('getThread', updateIfMatching));
    dispatch(updateResponses('getThreads', updatePages));
    dispatch(refetchRequested(['Thread']));
  };
}

function storeThreadMessages(threadId: string, messages: Message[]): AppThunk {
  return (dispatch) => {
    let isComplete = false;
    dispatch(
      updateResponses<MessageHistory, string>('getMessages', (history, id) => {
        if (id !== threadId) return history;
        const updated = addMessages(history, messages);
        isComplete = !hasGap(updated);
        return updated;
      }),
    );
    if (!isComplete) dispatch(api.util.invalidateTags([{ type: 'Message', id: threadId }]));

    const newest = messages.reduce((a, b) => (a.sequence > b.sequence ? a : b));
    const { sequence, sentAt, kind, authorUid, authorName, body } = newest;
    const lastMessage = { kind, authorUid, authorName, body };
    dispatch(
      updateThread(threadId, (thread) =>
        sequence > thread.lastSequence
          ? { ...thread, lastMessage, lastSequence: sequence, lastMessageAt: sentAt }
          : thread,
      ),
    );
  };
}

export function storeMessages(messages: Message[]): AppThunk {
  return (dispatch) => {
    for (const threadId of new Set(messages.map((message) => message.threadId))) {
      const threadMessages = messages.filter((message) => message.threadId === threadId);
      dispatch(storeThreadMessages(threadId, threadMessages));
    }
  };
}

export function storeReadMark(readMark: Schemas['ReadMarkRead']): AppThunk {
  const { threadId, lastReadSequence, unreadCount } = readMark;
  return updateThread(threadId, (thread) =>
    lastReadSequence > thread.lastReadSequence
      ? { ...thread, lastReadSequence, unreadCount }
      : thread,
  );
}

/** Adds an open request to the end of a fully loaded list, and removes a closed one. */
function updateOpenRequests(data: RequestPages, request: ClientRequest): RequestPages {
  const isListed = flattenPages(data).some(({ id }) => id === request.id);
  const isOpen = request.state === 'open';
  if (isListed === isOpen) return data;
  const pages = data.pages.map((page) => ({
    ...page,
    totalCount: page.totalCount + (isOpen ? 1 : -1),
    items: [
      ...page.items.filter(({ id }) => id !== request.id),
      ...(isOpen && page.nextCursor === null ? [request] : []),
    ],
  }));
  return { ...data, pages };
}

export function storeRequest(request: ClientRequest): AppThunk {
  // A request only ever closes, so an open copy is never the newer one.
  const isOutdated = (message: Message): boolean =>
    message.request?.id === request.id && request.state !== 'open';
  return (dispatch) => {
    dispatch(
      updateResponses<MessageHistory, string>('getMessages', (history) => {
        const updated = history.items.filter(isOutdated).map((item) => ({ ...item, request }));
        return updated.length > 0 ? addMessages(history, updated) : history;
      }),
    );
    dispatch(
      updateResponses<RequestPages, RequestFilters>('getOpenRequests', (data, filters) =>
        matchesRequestFilters(request, filters) ? updateOpenRequests(data, request) : data,
      ),
    );
    dispatch(refetchRequested(['Request']));
  };
}
