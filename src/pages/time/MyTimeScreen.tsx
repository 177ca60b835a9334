import { type ReactElement, useState } from 'react';

import type { Job, TimeEntry } from '../../api/types';
import { EmptyState } from '../../components/EmptyState';
import { Add, Clock } from '../../components/icons';
import { PeriodStepper } from '../../components/PeriodStepper';
import { QueryContent } from '../../components/QueryContent';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/Screen';
import { addDays, formatDate, getWeekStart } from '../../domain/calendarDate';
import { formatDuration } from '../../domain/duration';
import { useToday } from '../../redux/clock';
import { EditTimeEntrySheet } from './EditTimeEntrySheet';
import { JobPickerSheet } from './JobPickerSheet';
import { LogTimeSheet } from './LogTimeSheet';
import { sumMinutes, useWeekEntries } from './useWeekEntries';
import { WeekEntries } from './WeekEntries';

type OpenSheet =
  { name: 'pickJob' } | { name: 'log'; job: Job } | { name: 'edit'; entry: TimeEntry };

export function MyTimeScreen(): ReactElement {
  const today = useToday();
  const [weekOffset, setWeekOffset] = useState(0);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const weekStart = addDays(getWeekStart(today), weekOffset * 7);
  const { entries, error, refetch } = useWeekEntries(weekStart);
  const isCurrentWeek = weekOffset === 0;
  const pickJob = (): void => setSheet({ name: 'pickJob' });
  const closeSheet = (): void => setSheet(null);

  return (
    <Screen
      title="My time"
      subtitle={
        entries && `${formatDuration(sumMinutes(entries))} ${isCurrentWeek ? 'this' : 'that'} week`
      }
      actions={<RoundButton icon={Add} label="Log time" variant="primary" onPress={pickJob} />}
      toolbar={
        <PeriodStepper
          unit="week"
          label={`${formatDate(weekStart, today)} – ${formatDate(addDays(weekStart, 6), today)}`}
          hasNext={!isCurrentWeek}
          onStep={(direction) => setWeekOffset(weekOffset + direction)}
        />
      }
      onRefresh={refetch}
    >
      <QueryContent data={entries} error={error} onRetry={refetch}>
        {(weekEntries) =>
          weekEntries.length === 0 ? (
            <EmptyState
              icon={Clock}
              title="No time logged"
              message="Time that you log on a job shows here, day by day."
              action={{ label: 'Choose a job', icon: Add, onPress: pickJob }}
            />
          ) : (
            <WeekEntries
              weekStart={weekStart}
              entries={weekEntries}
              onPressEntry={(entry) => setSheet({ name: 'edit', entry })}
            />
          )
        }
      </QueryContent>
      {sheet?.name === 'pickJob' && (
        <JobPickerSheet onSelect={(job) => setSheet({ name: 'log', job })} onClose={closeSheet} />
      )}
      {sheet?.name === 'log' && (
        <LogTimeSheet
          job={sheet.job}
          initialValues={{ date: isCurrentWeek ? today : weekStart }}
          onClose={closeSheet}
        />
      )}
      {sheet?.name === 'edit' && <EditTimeEntrySheet entry={sheet.entry} onClose={closeSheet} />}
    </Screen>
  );
}
