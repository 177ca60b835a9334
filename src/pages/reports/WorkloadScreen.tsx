import type { ReactElement } from 'react';

import { People } from '../../components/icons';
import { List } from '../../components/List';
import { Screen } from '../../components/Screen';
import { formatCount } from '../../domain/plural';
import { useGetWorkloadReportQuery } from '../../services/reports';
import { WorkloadCard } from './WorkloadCard';

export function WorkloadScreen(): ReactElement {
  const { data, error, refetch } = useGetWorkloadReportQuery();
  const items = data?.items ?? [];
  const openCount = items.reduce((total, item) => total + item.openCount, 0);
  const maxRemainingMinutes = Math.max(...items.map((item) => item.remainingBudgetMinutes));

  return (
    <Screen
      title="Workload"
      subtitle={data && formatCount(openCount, 'open job')}
      scrollable={false}
    >
      <List
        items={data?.items}
        keyExtractor={(item) => item.uid}
        renderItem={(item) => (
          <WorkloadCard workload={item} maxRemainingMinutes={maxRemainingMinutes} />
        )}
        error={error}
        onRefresh={refetch}
        empty={{
          icon: People,
          title: 'No team yet',
          message: 'Each person’s open work shows here.',
        }}
      />
    </Screen>
  );
}
