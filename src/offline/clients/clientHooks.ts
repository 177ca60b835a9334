import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import type { Client, ClientFilters } from '../../api/types';
import { compareText, matchesSearch, toSearchKey } from '../../domain/search';
import { useAppSelector } from '../../redux/hooks';
import { clientsApi } from '../../services/clients';
import type { ListRules } from '../mergeList';
import {
  usePagedQueryState,
  useQueryState,
  type PagedQueryState,
  type QueryState,
} from '../queryState';
import { useIsCreationQueued } from '../queueHooks';
import { getCacheKey } from '../responseCache';
import { useMergedList } from '../useMergedList';
import { useStableFilters } from '../useStableFilters';
import { clientSelectors } from './clientSelectors';

/** The app's copy of server/src/tickbook/clients/filters.py. */
function createClientListRules({
  search,
  kind,
  archived = false,
}: ClientFilters): ListRules<Client> {
  return {
    matches: (client) =>
      client.archived === archived &&
      (kind ?? client.kind) === client.kind &&
      matchesSearch(search, [
        client.name,
        client.email,
        client.taxIdLast4,
        client.phone,
        client.phone?.replace(/\D/g, '') ?? null,
      ]),
    compare: (a, b) =>
      compareText(toSearchKey(a.name), toSearchKey(b.name)) || compareText(a.id, b.id),
  };
}

/** Returns the client from any response or queued write that holds it, and refetches it. */
export function useClient(
  clientId: string | undefined,
): QueryState & { client: Client | undefined } {
  const isCreationQueued = useIsCreationQueued(clientId);
  const query = clientsApi.useGetClientQuery(
    isCreationQueued ? skipToken : (clientId ?? skipToken),
  );
  const client = useAppSelector((state) =>
    clientId ? clientSelectors.selectItem(state, clientId) : undefined,
  );
  return { client, ...useQueryState(query, client !== undefined) };
}

export function useClientList(
  filters: ClientFilters,
): PagedQueryState & { clients: Client[] | undefined; totalCount: number | undefined } {
  const stableFilters = useStableFilters({ archived: false, ...filters });
  const query = clientsApi.useGetClientsInfiniteQuery(stableFilters);
  const rules = useMemo(() => createClientListRules(stableFilters), [stableFilters]);
  const cacheKey = getCacheKey('getClients', stableFilters);
  const list = useMergedList(query, cacheKey, clientSelectors, rules);
  return {
    clients: list?.items,
    totalCount: list?.totalCount,
    ...usePagedQueryState(query, list !== undefined),
  };
}
