import { matchesSearch } from '../../domain/search';
import { useThreadList } from '../../offline/messages/threadHooks';
import { useIsOnline } from '../../redux/connectivitySlice';
import type { ThreadKind } from '../../services/threads';

/** Searches on the server or, offline, in the threads that were last loaded. */
export function useThreadSearch(
  kind: ThreadKind,
  search: string,
  isUnreadOnly: boolean,
): ReturnType<typeof useThreadList> {
  const isOnline = useIsOnline();
  const list = useThreadList(
    isOnline ? { kind, search, unread: isUnreadOnly || undefined } : { kind },
  );
  if (isOnline) return list;
  const threads = list.threads?.filter(
    ({ title, clientName, unreadCount }) =>
      matchesSearch(search, [title, clientName]) && (!isUnreadOnly || unreadCount > 0),
  );
  return { ...list, threads };
}
