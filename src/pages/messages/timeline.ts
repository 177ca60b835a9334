import { weakMapMemoize } from '@reduxjs/toolkit';

import { formatTime, getLocalDate } from '../../domain/calendarDate';
import type { ShownMessage } from '../../offline/messages/messageHooks';

export interface TimelineItem {
  message: ShownMessage;
  /** The device's calendar date, on the first message of each day. */
  separatorDate: string | undefined;
  /** False when the next message has the same author and time, and shows them for both. */
  hasCaption: boolean;
}

/** Keeps one message per request, the newest, so that its card moves down when it is answered. */
function removeEarlierRequestMessages(messages: ShownMessage[]): ShownMessage[] {
  const shownRequestIds = new Set<string>();
  return messages.filter(({ request }) => {
    if (request === null) return true;
    const isShown = shownRequestIds.has(request.id);
    shownRequestIds.add(request.id);
    return !isShown;
  });
}

// Memoized, because formatting the dates of a long thread takes several frames.
const toRow = weakMapMemoize((message: ShownMessage) => {
  const date = getLocalDate(message.sentAt);
  const captionKey = [message.kind, message.authorUid, date, formatTime(message.sentAt)].join();
  return { message, date, captionKey };
});

/** Both `messages` and the result are newest first. */
export function buildTimeline(messages: ShownMessage[]): TimelineItem[] {
  const rows = removeEarlierRequestMessages(messages).map((message) => toRow(message));
  return rows.map(({ message, date, captionKey }, index) => ({
    message,
    separatorDate: rows[index + 1]?.date === date ? undefined : date,
    hasCaption: rows[index - 1]?.captionKey !== captionKey,
  }));
}
