/** A thread's messages on the device, newest first. `sequence` counts from 1 without gaps. */
import type { Schemas } from '../api/types';

export type Message = Schemas['MessageRead'];

export interface MessageHistory {
  items: Message[];
}

/** How many messages a refetch keeps. Older ones load again on scroll. */
const MAX_KEPT_MESSAGE_COUNT = 300;

export function addMessages(history: MessageHistory, messages: Message[]): MessageHistory {
  const messagesById = new Map([...history.items, ...messages].map((item) => [item.id, item]));
  return { items: [...messagesById.values()].sort((a, b) => b.sequence - a.sequence) };
}

export function hasGap({ items }: MessageHistory): boolean {
  const sequenceRange = (items[0]?.sequence ?? 0) - (items.at(-1)?.sequence ?? 0);
  return sequenceRange >= Math.max(items.length, 1);
}

/**
 * Merges the newest page into `history`. Messages that arrived during the fetch stay. Older ones
 * stay until the first gap, or the first open request, whose state the page does not confirm.
 */
export function mergeNewestPage(history: MessageHistory, page: MessageHistory): MessageHistory {
  const { items } = addMessages(history, page.items);
  const oldestFetchedSequence = page.items.at(-1)?.sequence ?? 0;
  const endIndex = items.findIndex(
    (message, index) =>
      message.sequence < oldestFetchedSequence &&
      (index >= MAX_KEPT_MESSAGE_COUNT ||
        items[index - 1]?.sequence !== message.sequence + 1 ||
        message.request?.state === 'open'),
  );
  return { items: endIndex === -1 ? items : items.slice(0, endIndex) };
}
