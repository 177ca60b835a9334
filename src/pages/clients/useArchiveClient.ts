import type { Client } from '../../api/types';
import { showToast } from '../../components/toast';
import { updateClient } from '../../offline/clients/clientWrites';
import { useQueuedWrite } from '../../offline/useWrite';

export function useArchiveClient(client: Client): (archived: boolean) => Promise<void> {
  const queueUpdate = useQueuedWrite(updateClient);
  return async (archived) => {
    const isQueued = await queueUpdate({ client, changes: { archived } });
    if (isQueued) showToast(archived ? 'Client archived' : 'Client restored');
  };
}
