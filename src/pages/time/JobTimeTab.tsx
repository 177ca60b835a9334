import { type ReactElement, useState } from 'react';

import type { Job, TimeEntry } from '../../api/types';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Clock } from '../../components/icons';
import { QueryContent } from '../../components/QueryContent';
import { RowGroup } from '../../components/RowGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { formatRelativeDate } from '../../domain/calendarDate';
import { formatDuration } from '../../domain/duration';
import { useJobTimeEntries } from '../../offline/timeEntries/timeEntryHooks';
import { useToday } from '../../redux/clock';
import { useIsAdmin, useMember } from '../../redux/sessionHooks';
import { useMemberName } from '../../services/members';
import { EditTimeEntrySheet } from './EditTimeEntrySheet';
import { TimeEntryRow } from './TimeEntryRow';

export function JobTimeTab({ job }: { job: Job }): ReactElement {
  const today = useToday();
  const { uid } = useMember();
  const isAdmin = useIsAdmin();
  const getMemberName = useMemberName();
  const list = useJobTimeEntries(job.id);
  const [editedEntry, setEditedEntry] = useState<TimeEntry | null>(null);

  function renderEntries(entries: TimeEntry[]): ReactElement {
    if (entries.length === 0) {
      return (
        <EmptyState
          icon={Clock}
          title="No time yet"
          message="Start the timer, or log time you have already worked."
        />
      );
    }
    return (
      <RowGroup>
        {entries.map((entry) => (
          <TimeEntryRow
            key={entry.id}
            entry={entry}
            title={entry.note || 'No note'}
            subtitle={`${getMemberName(entry.uid)} · ${formatRelativeDate(entry.date, today)}`}
            leading={<Avatar name={getMemberName(entry.uid)} size="compact" />}
            onPress={isAdmin || entry.uid === uid ? () => setEditedEntry(entry) : undefined}
          />
        ))}
      </RowGroup>
    );
  }

  return (
    <>
      {job.loggedMinutes > 0 && (
        <SectionHeader title="Time logged" trailingText={formatDuration(job.loggedMinutes)} />
      )}
      <QueryContent data={list.entries} error={list.error} onRetry={list.refetch}>
        {renderEntries}
      </QueryContent>
      {list.hasNextPage && (
        <Button
          label="Show earlier entries"
          variant="text"
          busy={list.isFetchingNextPage}
          onPress={list.fetchNextPage}
        />
      )}
      {editedEntry && (
        <EditTimeEntrySheet entry={editedEntry} onClose={() => setEditedEntry(null)} />
      )}
    </>
  );
}
