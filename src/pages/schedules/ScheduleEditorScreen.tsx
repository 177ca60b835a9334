import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { Repeat } from '../../components/icons';
import { Screen } from '../../components/Screen';
import { useStaffMembers } from '../../services/members';
import { useGetScheduleQuery } from '../../services/schedules';
import { PendingScreen } from '../../components/PendingScreen';
import type { ScheduleRouteParams } from './routeParams';
import { ScheduleForm } from './ScheduleForm';

export function ScheduleEditorScreen({
  route,
}: StaticScreenProps<ScheduleRouteParams['ScheduleEditor']>): ReactElement {
  const scheduleQuery = useGetScheduleQuery(route.params.scheduleId);
  const staffQuery = useStaffMembers();
  const schedule = scheduleQuery.currentData;

  if (!schedule || !staffQuery.members) {
    const { error, refetch } = schedule ? staffQuery : scheduleQuery;
    return <PendingScreen title="Recurring job" error={error} onRetry={refetch} />;
  }
  if (schedule.state === 'ended') {
    return (
      <Screen title="Recurring job" subtitle={schedule.clientName ?? undefined}>
        <EmptyState
          icon={Repeat}
          tone="neutral"
          title="This recurring job has ended"
          message="The jobs it created stay. To start again, create a job and set Repeat."
        />
      </Screen>
    );
  }
  return <ScheduleForm schedule={schedule} members={staffQuery.members} />;
}
