import type { ReactElement } from 'react';
import { object } from 'yup';

import type { Job } from '../../api/types';
import { TextField } from '../../components/form/TextField';
import { withFormErrors } from '../../components/form/withFormErrors';
import { FormSheet } from '../../components/FormSheet';
import { createLongTextSchema } from '../../domain/fieldRules';
import { createId } from '../../domain/ids';
import { addJobNote } from '../../offline/jobs/jobWrites';
import { useFormWrite } from '../../offline/useWrite';

interface AddNoteSheetProps {
  job: Job;
  visible: boolean;
  onClose(): void;
}

interface NoteValues {
  body: string;
}

const noteSchema = object({ body: createLongTextSchema('Write the note first.') });

export function AddNoteSheet({ job, visible, onClose }: AddNoteSheetProps): ReactElement {
  const saveNote = useFormWrite(addJobNote);

  async function submitNote({ body }: NoteValues): Promise<void> {
    await saveNote({ job, id: createId(), body: body.trim() });
    onClose();
  }

  return (
    <FormSheet<NoteValues>
      visible={visible}
      onClose={onClose}
      title="Add note"
      subtitle={job.clientName ?? job.title}
      submitLabel="Save note"
      initialValues={{ body: '' }}
      validationSchema={noteSchema}
      onSubmit={withFormErrors(submitNote)}
    >
      <TextField name="body" label="Note" hint="Only your team sees this" multiline autoFocus />
    </FormSheet>
  );
}
