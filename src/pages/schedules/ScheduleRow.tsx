import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Badge } from '../../components/Badge';
import { Repeat } from '../../components/icons';
import { Row } from '../../components/Row';
import { formatDate } from '../../domain/calendarDate';
import { useToday } from '../../redux/clock';
import type { ScheduleSummary } from '../../services/schedules';
import { FREQUENCIES } from './frequencies';

function describeSchedule(
  { frequency, state, nextPeriods }: ScheduleSummary,
  today: string,
): string {
  const { label } = FREQUENCIES[frequency];
  const nextDueDate = state === 'active' && nextPeriods.find(({ hasJob }) => !hasJob)?.dueDate;
  return nextDueDate ? `${label} · next new job due ${formatDate(nextDueDate, today)}` : label;
}

export function ScheduleRow({ schedule }: { schedule: ScheduleSummary }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const title = schedule.name.charAt(0).toUpperCase() + schedule.name.slice(1);
  const isPaused = schedule.state === 'paused';
  return (
    <Row
      icon={Repeat}
      tone={isPaused ? 'neutral' : 'accent'}
      title={title}
      subtitle={describeSchedule(schedule, today)}
      label={isPaused ? `${title}, paused` : undefined}
      trailing={isPaused ? <Badge label="Paused" /> : undefined}
      onPress={() => navigation.navigate('ScheduleEditor', { scheduleId: schedule.id })}
    />
  );
}
