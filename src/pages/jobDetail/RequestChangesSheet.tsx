import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { array, object } from 'yup';

import type { Job, Step } from '../../api/types';
import { Field } from '../../components/form/Field';
import { TextField } from '../../components/form/TextField';
import { withFormErrors } from '../../components/form/withFormErrors';
import { FormSheet } from '../../components/FormSheet';
import { OptionRow } from '../../components/OptionRow';
import { showToast } from '../../components/toast';
import { createLongTextSchema } from '../../domain/fieldRules';
import { toggleItem } from '../../domain/toggleItem';
import { requestChanges } from '../../offline/jobs/jobWrites';
import { useFormWrite } from '../../offline/useWrite';
import { useNames } from './useNames';

interface RequestChangesSheetProps {
  job: Job;
  earlierSteps: Step[];
  onClose(): void;
}

interface ChangeRequestValues {
  note: string;
  stepIds: string[];
}

const changeRequestSchema = object({
  note: createLongTextSchema('Say what needs to change.'),
  stepIds: array().min(1, 'Choose at least one step to reopen.'),
});

export function RequestChangesSheet({
  job,
  earlierSteps,
  onClose,
}: RequestChangesSheetProps): ReactElement {
  const { getFullName } = useNames();
  const saveChangeRequest = useFormWrite(requestChanges);
  // The queued write ends the review at once, while the sheet stays open for the server's answer.
  const [steps] = useState(earlierSteps);

  async function submitChangeRequest({ note, stepIds }: ChangeRequestValues): Promise<void> {
    await saveChangeRequest({ job, note: note.trim(), stepIds });
    onClose();
    showToast('Changes requested');
  }

  return (
    <FormSheet<ChangeRequestValues>
      visible
      onClose={onClose}
      title="Request changes"
      subtitle={`The job goes back to ${getFullName(job.assigneeUid)}`}
      submitLabel="Send back"
      initialValues={{ note: '', stepIds: steps.slice(-1).map(({ id }) => id) }}
      validationSchema={changeRequestSchema}
      onSubmit={withFormErrors(submitChangeRequest)}
    >
      {({ values: { stepIds }, errors, setFieldValue }) => (
        <>
          <TextField name="note" label="What needs to change" multiline autoFocus />
          <Field label="Steps to reopen" error={errors.stepIds?.toString()}>
            <View>
              {steps.map(({ id, title }) => (
                <OptionRow
                  key={id}
                  role="checkbox"
                  option={{ value: id, label: title }}
                  checked={stepIds.includes(id)}
                  onPress={() => setFieldValue('stepIds', toggleItem(stepIds, id))}
                />
              ))}
            </View>
          </Field>
        </>
      )}
    </FormSheet>
  );
}
