import type { ReactElement } from 'react';

import { describeError } from '../../api/errorWording';
import type { Client, Schemas } from '../../api/types';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/QueryContent';
import { Skeleton } from '../../components/Skeleton';
import { showToast } from '../../components/toast';
import { useScreenExit } from '../../components/useScreenExit';
import { formatCount } from '../../domain/plural';
import { useOfflineReason } from '../../redux/connectivitySlice';
import { useDeleteClientMutation, useGetClientDeletionImpactQuery } from '../../services/clients';

function describeImpact(impact: Schemas['ClientDeletionImpact']): string {
  const { messageCount, requestCount, portalLoginCount, scheduleCount } = impact;
  const losses = [
    messageCount > 0
      ? `Their thread, with ${formatCount(messageCount, 'message')}`
      : 'Their thread, which has no messages',
    requestCount > 0 && formatCount(requestCount, 'request'),
    portalLoginCount > 0 && `${formatCount(portalLoginCount, 'portal login')}, signed out at once`,
    scheduleCount > 0 && formatCount(scheduleCount, 'recurring job'),
  ];
  return losses.filter(Boolean).join('\n');
}

export function DeleteClientSheet({
  client,
  onClose,
}: {
  client: Client;
  onClose(): void;
}): ReactElement {
  const { closeScreen } = useScreenExit();
  const offlineReason = useOfflineReason('delete a client');
  const impactQuery = useGetClientDeletionImpactQuery(client.id);
  const [deleteClient, { error }] = useDeleteClientMutation();

  async function confirmDeletion(): Promise<void> {
    const result = await deleteClient(client.id);
    if (result.error) return;
    showToast('Client deleted');
    closeScreen();
  }

  return (
    <ConfirmSheet
      visible
      title={`Delete ${client.name}?`}
      message="This can’t be undone. To keep their details and messages, archive them instead."
      confirmLabel="Delete client"
      destructive
      disabledReason={
        offlineReason ?? (impactQuery.data ? undefined : 'Checking what goes with this client.')
      }
      errorMessage={error && describeError(error)}
      onConfirm={confirmDeletion}
      onClose={onClose}
    >
      <QueryContent
        data={impactQuery.data}
        error={impactQuery.error}
        onRetry={impactQuery.refetch}
        skeleton={<Skeleton rowCount={1} />}
      >
        {(impact) => (
          <Notice tone="danger" title="Deleted with them" message={describeImpact(impact)} />
        )}
      </QueryContent>
    </ConfirmSheet>
  );
}
