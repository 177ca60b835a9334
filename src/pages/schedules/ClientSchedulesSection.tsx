import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { useGetSchedulesQuery } from '../../services/schedules';
import { ScheduleRow } from './ScheduleRow';

/** Renders nothing for a client without recurring jobs, which most clients are. */
export function ClientSchedulesSection({ clientId }: { clientId: string }): ReactElement | null {
  const { currentData: schedules, error, refetch } = useGetSchedulesQuery({ clientId });

  if (!schedules && error) {
    const action = { label: 'Retry', onPress: () => void refetch() };
    return <Notice tone="neutral" message="Recurring jobs couldn’t be loaded." action={action} />;
  }
  if (!schedules?.length) return null;
  return (
    <>
      <SectionHeader title="Recurring jobs" />
      <RowGroup>
        {schedules.map((schedule) => (
          <ScheduleRow key={schedule.id} schedule={schedule} />
        ))}
      </RowGroup>
    </>
  );
}
