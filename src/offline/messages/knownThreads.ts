/** Finds a thread whose own response is not on the device, so that it still opens offline. */
import { createSelector } from '@reduxjs/toolkit';

import type { Page } from '../../api/types';
import { selectMember } from '../../redux/sessionSlice';
import { flattenPages, type PagedData } from '../../services/base';
import type { Thread } from '../../services/threads';
import type { RootState } from '../../store';
import { clientSelectors } from '../clients/clientSelectors';
import type { ItemOverlay } from '../createItemSelectors';
import { jobSelectors } from '../jobs/jobSelectors';
import type { SavedResponses } from '../responseCacheSlice';

const EMPTY_THREAD = {
  clientId: null,
  jobId: null,
  memberUids: [],
  hasPortalMember: true,
  lastMessage: null,
  lastMessageAt: null,
  lastSequence: 0,
  lastReadSequence: 0,
  unreadCount: 0,
};

function findListedThread(responses: SavedResponses, threadId: string): Thread | undefined {
  return Object.values(responses)
    .filter(({ endpointName, data }) => endpointName === 'getThreads' && data !== null)
    .sort((a, b) => b.sequence - a.sequence)
    .flatMap(({ data }) => flattenPages(data as PagedData<Page<Thread>>))
    .find(({ id }) => id === threadId);
}

function findItem<Item>(
  { known, predicted }: ItemOverlay<Item>,
  matches: (item: Item) => boolean,
): Item | undefined {
  const knownItems = [...known.values()].flatMap(({ item }) => (item ? [item] : []));
  return [...predicted.values(), ...knownItems].find(matches);
}

export const selectKnownThread = createSelector(
  [
    (state: RootState) => state.responseCache,
    jobSelectors.selectOverlay,
    clientSelectors.selectOverlay,
    (state: RootState) => selectMember(state)?.firmId ?? '',
    (_state: RootState, threadId: string) => threadId,
  ],
  (responses, jobs, clients, firmId, id): Thread | undefined => {
    const listedThread = findListedThread(responses, id);
    if (listedThread) return listedThread;

    const thread = { ...EMPTY_THREAD, id, firmId };
    const client = findItem(clients, ({ threadId }) => threadId === id);
    if (client) {
      const { id: clientId, name: title, portalState } = client;
      const hasPortalMember = portalState === 'active';
      return { ...thread, kind: 'client', clientId, title, clientName: title, hasPortalMember };
    }
    const job = findItem(jobs, (item) => item.threadId === id || item.clientThreadId === id);
    if (!job) return undefined;
    const { clientId, clientName } = job;
    return job.threadId === id
      ? { ...thread, kind: 'internal', jobId: job.id, title: job.title, clientName }
      : { ...thread, kind: 'client', clientId, title: clientName ?? '', clientName };
  },
);
