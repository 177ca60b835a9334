import type { ReactElement } from 'react';

import type { Job } from '../../api/types';
import { SectionHeader } from '../../components/SectionHeader';
import { RequestCard } from '../requests/RequestCard';
import { useRequestSheets } from '../requests/useRequestSheets';
import { useClientRequests } from './useClientRequests';

/** The open requests linked to the job or, if it awaits the client without any, the client's. */
export function JobRequests({ job }: { job: Job }): ReactElement {
  const { actions, sheets } = useRequestSheets();
  const clientRequests = useClientRequests(job);
  const linkedRequests = clientRequests.filter(({ jobId }) => jobId === job.id);
  const isAwaitingOthers = linkedRequests.length === 0 && job.status === 'awaitingClient';
  const requests = isAwaitingOthers ? clientRequests : linkedRequests;
  const hasOpenRequest = requests.some(({ state }) => state === 'open');
  return (
    <>
      {requests.length > 0 && (
        <SectionHeader title={hasOpenRequest ? 'Waiting for the client' : 'Requests'} />
      )}
      {requests.map((request) => (
        <RequestCard key={request.id} request={request} actions={actions} />
      ))}
      {sheets}
    </>
  );
}
