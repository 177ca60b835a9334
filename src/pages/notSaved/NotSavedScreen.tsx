import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { TickCircle } from '../../components/icons';
import { Screen } from '../../components/Screen';
import { formatCount } from '../../domain/plural';
import { useRefusedEntries, useUnsentCount } from '../../offline/queueHooks';
import { RefusedWriteCard } from './RefusedWriteCard';

export function NotSavedScreen(): ReactElement {
  const entries = useRefusedEntries();
  const pendingCount = useUnsentCount() - entries.length;
  return (
    <Screen
      title="Not saved"
      subtitle={
        entries.length > 0
          ? `${formatCount(entries.length, 'change')} to retry or discard`
          : undefined
      }
      centered={entries.length === 0}
    >
      {entries.length === 0 && (
        <EmptyState
          icon={TickCircle}
          title="Nothing to fix"
          message={
            pendingCount > 0
              ? `${formatCount(pendingCount, 'change')} still waiting to send.`
              : 'Every change you made has been saved.'
          }
        />
      )}
      {entries.map((entry) => (
        <RefusedWriteCard key={entry.id} entry={entry} />
      ))}
    </Screen>
  );
}
