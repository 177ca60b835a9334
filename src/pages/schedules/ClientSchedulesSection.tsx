import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { Repeat } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { formatDate } from '../../domain/calendarDate';
import { useToday } from '../../redux/clock';
import { type Schedule, useGetClientSchedulesQuery } from '../../services/schedules';
import { FREQUENCIES } from './frequencies';

function describeSchedule({ frequency, state, nextPeriods }: Schedule, today: string): string {
  const { label } = FREQUENCIES[frequency];
  const nextDueDate = state === 'active' && nextPeriods[0]?.dueDate;
  return nextDueDate ? `${label} · next due ${formatDate(nextDueDate, today)}` : label;
}

function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Renders nothing for a client without recurring jobs, which most clients are. */
export function ClientSchedulesSection({ clientId }: { clientId: string }): ReactElement | null {
  const navigation = useNavigation();
  const today = useToday();
  const { currentData: schedules, error, refetch } = useGetClientSchedulesQuery(clientId);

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
          <Row
            key={schedule.id}
            icon={Repeat}
            tone={schedule.state === 'paused' ? 'neutral' : 'accent'}
            title={capitalize(schedule.name)}
            subtitle={describeSchedule(schedule, today)}
            label={schedule.state === 'paused' ? `${capitalize(schedule.name)}, paused` : undefined}
            trailing={schedule.state === 'paused' ? <Badge label="Paused" /> : undefined}
            onPress={() => navigation.navigate('ScheduleEditor', { scheduleId: schedule.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
