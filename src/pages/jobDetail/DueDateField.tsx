import { type ReactElement, useState } from 'react';

import type { Job } from '../../api/types';
import { countDaysBetween, formatDate, formatWeekday, getYear } from '../../domain/calendarDate';
import { isJobOpen, isJobOverdue } from '../../domain/jobDates';
import { formatCount } from '../../domain/plural';
import { useDevice } from '../../platform/DeviceContext';
import { useToday } from '../../redux/clock';
import { SummaryField } from './SummaryField';
import { useJobUpdate } from './useJobUpdate';

function describeTimeLeft(job: Job, today: string): string | undefined {
  if (!isJobOpen(job)) return undefined;
  const dayCount = countDaysBetween(today, job.dueDate);
  if (dayCount < 0) return `${formatCount(-dayCount, 'day')} overdue`;
  return ['Today', 'Tomorrow'][dayCount] ?? `in ${formatCount(dayCount, 'day')}`;
}

export function DueDateField({ job }: { job: Job }): ReactElement {
  const { DatePicker } = useDevice();
  const today = useToday();
  const saveChanges = useJobUpdate(job);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const date = formatDate(job.dueDate, today);
  const showsWeekday = getYear(job.dueDate) === getYear(today);
  const isOverdue = isJobOverdue(job, today);
  const color = isOverdue ? 'danger' : undefined;
  const extensionCaption =
    job.originalDueDate && !isOverdue
      ? `Extended from ${formatDate(job.originalDueDate, job.dueDate)}`
      : undefined;

  function selectDate(dueDate: string): void {
    setIsPickerOpen(false);
    if (dueDate === job.dueDate) return;
    void saveChanges({ dueDate }, `Now due ${formatDate(dueDate, today)}`, {
      dueDate: job.dueDate,
    });
  }

  return (
    <>
      <SummaryField
        label="Due"
        value={showsWeekday ? `${formatWeekday(job.dueDate)}, ${date}` : date}
        shortValue={date}
        caption={extensionCaption ?? describeTimeLeft(job, today)}
        valueColor={color}
        captionColor={color}
        disabled={job.status === 'cancelled'}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <DatePicker
          value={job.dueDate}
          onSelect={selectDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
