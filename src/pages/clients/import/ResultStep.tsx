import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Client } from '../../../api/types';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Buildings, type Icon, TickCircle, User } from '../../../components/icons';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { formatCount } from '../../../domain/plural';
import type { ImportResult } from '../../../services/clientImport';
import { listRefusedRows } from './previewGroups';
import { PreviewRowCard } from './PreviewRowCard';

const MAX_SHOWN_REFUSAL_COUNT = 50;

const JOB_OFFERS: { kind: Client['kind']; noun: [string, string]; subtitle: string; icon: Icon }[] =
  [
    {
      kind: 'individual',
      noun: ['individual', 'individuals'],
      subtitle: 'A return for each of them',
      icon: User,
    },
    {
      kind: 'business',
      noun: ['business', 'businesses'],
      subtitle: 'A return, bookkeeping or payroll',
      icon: Buildings,
    },
  ];

function describeSkippedRows({ duplicateCount, errorCount, ignoredRows }: ImportResult): string {
  const sentences = [
    duplicateCount > 0 &&
      `${formatCount(duplicateCount, 'duplicate was', 'duplicates were')} skipped.`,
    errorCount > 0 && `${formatCount(errorCount, 'row was', 'rows were')} refused.`,
    ignoredRows.length > 0 &&
      `${formatCount(ignoredRows.length, 'row that isn’t a client was', 'rows that aren’t clients were')} left out.`,
  ];
  return sentences.filter(Boolean).join(' ') || 'Every row came in.';
}

export function ResultStep({ result }: { result: ImportResult }): ReactElement {
  const navigation = useNavigation();
  const offers = JOB_OFFERS.map((offer) => ({
    ...offer,
    clientIds: result.createdClientIds[offer.kind] ?? [],
  })).filter(({ clientIds }) => clientIds.length > 0);
  const refusedRows = listRefusedRows(result).slice(0, MAX_SHOWN_REFUSAL_COUNT);

  return (
    <Screen
      title="Import clients"
      footer={<Button label="Done" onPress={() => navigation.goBack()} />}
    >
      <EmptyState
        icon={TickCircle}
        tone="success"
        title={`${formatCount(result.createdCount, 'client')} added`}
        message={describeSkippedRows(result)}
      />
      {offers.length > 0 && (
        <>
          <SectionHeader title="Next, give them jobs" />
          <RowGroup>
            {offers.map(({ kind, noun, subtitle, icon, clientIds }) => (
              <Row
                key={kind}
                icon={icon}
                tone="accent"
                title={`Create jobs for ${formatCount(clientIds.length, ...noun)}`}
                subtitle={subtitle}
                onPress={() =>
                  navigation.navigate('BulkCreateJobs', { clientIds, clientKind: kind })
                }
              />
            ))}
          </RowGroup>
        </>
      )}
      {refusedRows.length > 0 && (
        <SectionHeader
          title="To fix in your file"
          trailingText={
            refusedRows.length < result.errorCount ? `First ${refusedRows.length}` : undefined
          }
        />
      )}
      {refusedRows.map((row) => (
        <PreviewRowCard key={row.rowNumber} row={row} tone="danger" />
      ))}
    </Screen>
  );
}
