import { type ReactElement, useState } from 'react';

import type { Job } from '../../api/types';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Add, NoteText } from '../../components/icons';
import { QueryContent } from '../../components/QueryContent';
import { SectionHeader } from '../../components/SectionHeader';
import { useJobNotes } from '../../offline/jobs/jobHooks';
import { AddNoteSheet } from './AddNoteSheet';
import { NoteCard } from './NoteCard';

export function NotesTab({ job }: { job: Job }): ReactElement {
  const { notes, isLoading, error, refetch, hasNextPage, fetchNextPage } = useJobNotes(job.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const addAction = { label: 'Add note', icon: Add, onPress: () => setIsSheetOpen(true) };

  return (
    <>
      {notes?.length === 0 ? (
        <EmptyState
          icon={NoteText}
          title="No notes yet"
          message="Keep calls, decisions and open points with the job. Clients never see them."
          action={{ ...addAction, variant: 'secondary' }}
        />
      ) : (
        <>
          {!isLoading && <SectionHeader title="Only your team sees these" action={addAction} />}
          <QueryContent data={notes} error={error} onRetry={refetch}>
            {(loadedNotes) => loadedNotes.map((note) => <NoteCard key={note.id} note={note} />)}
          </QueryContent>
        </>
      )}
      {hasNextPage && <Button label="Show earlier notes" variant="text" onPress={fetchNextPage} />}
      <AddNoteSheet job={job} visible={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
