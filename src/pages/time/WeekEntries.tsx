import { Fragment, type ReactElement } from 'react';

import type { TimeEntry } from '../../api/types';
import { DayChart } from '../../components/DayChart';
import { FIRM_WORK_LABEL } from '../../components/jobAppearance';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { addDays, formatLongDate } from '../../domain/calendarDate';
import { formatDuration, formatHours } from '../../domain/duration';
import { useToday } from '../../redux/clock';
import { TimeEntryRow } from './TimeEntryRow';
import { sumMinutes } from './useWeekEntries';

interface WeekEntriesProps {
  weekStart: string;
  entries: TimeEntry[];
  onPressEntry(entry: TimeEntry): void;
}

export function WeekEntries({ weekStart, entries, onPressEntry }: WeekEntriesProps): ReactElement {
  const today = useToday();
  const days = Array.from({ length: 7 }, (_, dayIndex) => {
    const date = addDays(weekStart, dayIndex);
    const dayEntries = entries.filter((entry) => entry.date === date);
    return { date, dayEntries, minutes: sumMinutes(dayEntries) };
  });
  const workedDaysLatestFirst = days.filter((day) => day.minutes > 0).reverse();

  return (
    <>
      <DayChart
        today={today}
        days={days.map(({ date, minutes }) => ({
          date,
          value: minutes,
          valueText: formatHours(minutes),
          description: formatDuration(minutes),
        }))}
      />
      {workedDaysLatestFirst.map(({ date, dayEntries, minutes }) => (
        <Fragment key={date}>
          <SectionHeader title={formatLongDate(date)} trailingText={formatDuration(minutes)} />
          <RowGroup>
            {dayEntries.map((entry) => (
              <TimeEntryRow
                key={entry.id}
                entry={entry}
                title={entry.clientName ?? FIRM_WORK_LABEL}
                subtitle={[entry.jobTitle, entry.note].filter(Boolean).join(' · ')}
                onPress={() => onPressEntry(entry)}
              />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </>
  );
}
