import { useCallback, useMemo } from 'react';

import type { Member } from '../../api/types';
import { useMember } from '../../redux/sessionHooks';
import { flattenPages } from '../../services/base';
import {
  matchesRequestFilters,
  useGetOpenRequestsInfiniteQuery,
  type ClientRequest,
  type RequestFilters,
} from '../../services/requests';
import { usePagedQueryState, type PagedQueryState } from '../queryState';
import { useEntries } from '../queueHooks';
import type { QueueEntry } from '../writeQueueSlice';
import {
  closeRequest,
  createRequest,
  type CloseRequestPayload,
  type CreateRequestPayload,
} from './requestWrites';

export function predictCreatedRequest(
  { payload, createdAt }: QueueEntry<CreateRequestPayload>,
  member: Member,
): ClientRequest {
  return {
    ...payload.request,
    authorUid: member.uid,
    authorName: member.displayName,
    state: 'open',
    answer: null,
    answeredAt: null,
    answeredBy: null,
    answeredByName: null,
    answeredByPhone: false,
    createdAt,
  };
}

function predictClosedRequest(
  request: ClientRequest,
  { payload: { answer }, createdAt }: QueueEntry<CloseRequestPayload>,
  member: Member,
): ClientRequest {
  if (answer === null) return { ...request, state: 'withdrawn' };
  return {
    ...request,
    state: 'answered',
    answer,
    answeredAt: createdAt,
    answeredBy: member.uid,
    answeredByName: member.displayName,
    answeredByPhone: member.role !== 'client',
  };
}

/** Returns a function that applies a pending answer or withdrawal to a request. */
export function useRequestPrediction(): (request: ClientRequest) => ClientRequest {
  const member = useMember();
  const entries = useEntries(closeRequest);
  return useCallback(
    (request) => {
      const entry = entries.find(
        ({ payload, error }) => payload.requestId === request.id && !error,
      );
      return entry && request.state === 'open'
        ? predictClosedRequest(request, entry, member)
        : request;
    },
    [entries, member],
  );
}

interface OpenRequests extends PagedQueryState {
  /** Longest waiting first. One with a pending answer or withdrawal stays, in its new state. */
  requests: ClientRequest[] | undefined;
  totalCount: number;
}

export function useOpenRequests({ clientId, jobId }: RequestFilters = {}): OpenRequests {
  const member = useMember();
  const query = useGetOpenRequestsInfiniteQuery({ clientId, jobId });
  const entries = useEntries(createRequest);
  const predictRequest = useRequestPrediction();
  const data = query.currentData;

  const { requests, totalCount } = useMemo(() => {
    const saved = flattenPages(data);
    const queued = entries
      .filter((entry) => !entry.error)
      .map((entry) => predictCreatedRequest(entry, member))
      .filter((request) => matchesRequestFilters(request, { clientId, jobId }))
      .filter((request) => !saved.some(({ id }) => id === request.id));
    const all = [...saved, ...queued].map(predictRequest);
    const closedCount = all.filter(({ state }) => state !== 'open').length;
    return {
      requests: data || all.length > 0 ? all : undefined,
      totalCount: (data?.pages[0]?.totalCount ?? 0) + queued.length - closedCount,
    };
  }, [data, entries, member, clientId, jobId, predictRequest]);

  return { requests, totalCount, ...usePagedQueryState(query, requests !== undefined) };
}
