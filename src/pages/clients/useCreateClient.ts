import type { Client } from '../../api/types';
import { toInstant } from '../../domain/calendarDate';
import { createId } from '../../domain/ids';
import { createClient, predictCreatedClient } from '../../offline/clients/clientWrites';
import { useFormWrite } from '../../offline/useWrite';
import { useServerClock } from '../../redux/clock';
import { useFirm } from '../../redux/sessionHooks';
import { type ClientFormValues, toClientDetails } from './clientFormValues';

/** The returned function resolves with the client once it is saved or queued. */
export function useCreateClient(): (values: ClientFormValues) => Promise<Client> {
  const firm = useFirm();
  const getNowMs = useServerClock();
  const saveClient = useFormWrite(createClient);
  return async (values) => {
    const body = { ...toClientDetails(values), id: createId(), threadId: createId() };
    await saveClient({ body });
    return predictCreatedClient(body, firm.id, toInstant(getNowMs()));
  };
}
