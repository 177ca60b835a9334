import type { Client, Schemas } from '../../api/types';
import { CALENDAR_YEAR_END_MONTH } from '../../domain/taxPeriods';
import type { AppThunk } from '../../redux/hooks';
import { refetchAfterWrite } from '../refetch';
import { saveResponse } from '../responseCache';
import type { WriteDefinition } from '../writeDefinition';

/** The ids come from the app, so that the client and their thread can be used offline. */
export type NewClient = Schemas['ClientCreate'] & { id: string; threadId: string };

export function predictCreatedClient(body: NewClient, firmId: string, createdAt: string): Client {
  return {
    id: body.id,
    firmId,
    threadId: body.threadId,
    name: body.name,
    kind: body.kind,
    taxIdLast4: body.taxIdLast4 ?? null,
    email: body.email ?? null,
    phone: body.phone ?? null,
    fiscalYearEndMonth: body.fiscalYearEndMonth ?? CALENDAR_YEAR_END_MONTH,
    archived: false,
    version: 0,
    createdAt,
    jobCount: 0,
    openJobCount: 0,
    portalState: 'none',
  };
}

function storeClient(client: Client): AppThunk {
  return (dispatch) => {
    dispatch(saveResponse('getClient', client.id, client));
    dispatch(refetchAfterWrite(['Client', 'Job', 'Dashboard', 'Thread', 'Schedule']));
  };
}

export const createClient: WriteDefinition<{ body: NewClient }, Client> = {
  kind: 'createClient',
  describe: () => 'Add a client',
  describeSubject: ({ body }) => body.name,
  getItemIds: ({ body }) => [body.id],
  getCreatedIds: ({ body }) => [body.id, body.threadId],
  toRequest: ({ body }) => ({ url: '/clients', method: 'POST', data: body }),
  predictClient: {
    getId: ({ body }) => body.id,
    apply: (client, { payload, createdAt }, member) =>
      client ?? predictCreatedClient(payload.body, member.firmId, createdAt),
  },
  storeResult: storeClient,
};

export const updateClient: WriteDefinition<
  { client: Pick<Client, 'id' | 'name'>; changes: Schemas['ClientUpdate'] },
  Client
> = {
  kind: 'updateClient',
  describe({ changes: { archived } }) {
    if (archived === undefined) return 'Edit a client';
    return archived ? 'Archive a client' : 'Restore a client';
  },
  describeSubject: ({ client }) => client.name,
  getItemIds: ({ client }) => [client.id],
  preparePayload: ({ client: { id, name }, changes }) => ({ client: { id, name }, changes }),
  toRequest: ({ client, changes }) => ({
    url: `/clients/${client.id}`,
    method: 'PATCH',
    data: changes,
  }),
  predictClient: {
    getId: ({ client }) => client.id,
    apply: (client, { payload }) => client && { ...client, ...payload.changes },
  },
  storeResult: storeClient,
};

export const clientWriteDefinitions: WriteDefinition[] = [createClient, updateClient];
