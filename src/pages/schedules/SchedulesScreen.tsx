import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { Add, Repeat } from '../../components/icons';
import { FIRM_WORK_LABEL } from '../../components/jobAppearance';
import { List } from '../../components/List';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { SectionHeader } from '../../components/SectionHeader';
import { formatCount } from '../../domain/plural';
import { compareText, matchesSearch, toSearchKey } from '../../domain/search';
import { useMemberName } from '../../services/members';
import { type ScheduleSummary, useGetSchedulesQuery } from '../../services/schedules';
import { ScheduleRow } from './ScheduleRow';

interface ScheduleGroup {
  clientId: string | null;
  clientName: string | null;
  schedules: ScheduleSummary[];
}

/** Returns the firm's own schedules first, then each client's by name. */
function groupByClient(schedules: ScheduleSummary[]): ScheduleGroup[] {
  const groups = new Map<string | null, ScheduleGroup>();
  for (const schedule of schedules) {
    const { clientId, clientName } = schedule;
    const group = groups.get(clientId) ?? { clientId, clientName, schedules: [] };
    group.schedules.push(schedule);
    groups.set(clientId, group);
  }
  const getSortKey = ({ clientName }: ScheduleGroup): string => toSearchKey(clientName ?? '');
  return [...groups.values()].sort((a, b) => compareText(getSortKey(a), getSortKey(b)));
}

export function SchedulesScreen(): ReactElement {
  const navigation = useNavigation();
  const getMemberName = useMemberName();
  const { data: schedules, error, refetch } = useGetSchedulesQuery({});
  const [search, setSearch] = useState('');
  const matches = schedules?.filter(({ clientName, name, assigneeUid }) =>
    matchesSearch(search, [clientName, name, getMemberName(assigneeUid)]),
  );

  return (
    <Screen
      title="Recurring jobs"
      subtitle={schedules?.length ? formatCount(schedules.length, 'recurring job') : undefined}
      toolbar={
        <SearchField
          placeholder="Search client, job or assignee"
          value={search}
          onChangeText={setSearch}
        />
      }
      scrollable={false}
    >
      <List
        items={matches && groupByClient(matches)}
        keyExtractor={(group) => group.clientId ?? 'firm'}
        renderItem={(group) => (
          <>
            <SectionHeader title={group.clientName ?? FIRM_WORK_LABEL} />
            <RowGroup>
              {group.schedules.map((schedule) => (
                <ScheduleRow key={schedule.id} schedule={schedule} />
              ))}
            </RowGroup>
          </>
        )}
        error={error}
        onRefresh={refetch}
        onClearFilters={search === '' ? undefined : () => setSearch('')}
        empty={{
          icon: Repeat,
          title: 'No recurring jobs yet',
          message: 'Set Repeat on a new job, and the next ones are created for you.',
          action: {
            label: 'Create job',
            icon: Add,
            onPress: () => navigation.navigate('JobEditor'),
          },
        }}
      />
    </Screen>
  );
}
