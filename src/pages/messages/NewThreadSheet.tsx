import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { object } from 'yup';

import { Field } from '../../components/form/Field';
import { TextField } from '../../components/form/TextField';
import { withFormErrors } from '../../components/form/withFormErrors';
import { FormSheet } from '../../components/FormSheet';
import { OptionRow } from '../../components/OptionRow';
import { createShortTextSchema } from '../../domain/fieldRules';
import { createId } from '../../domain/ids';
import { toggleItem } from '../../domain/toggleItem';
import { useOfflineReason } from '../../redux/connectivitySlice';
import { useCreateThreadMutation } from '../../services/threads';
import { useColleagues } from './useColleagues';

interface ThreadValues {
  title: string;
  memberUids: string[];
}

const threadSchema = object({ title: createShortTextSchema('Give the thread a subject.') });

export function NewThreadSheet({ onClose }: { onClose(): void }): ReactElement {
  const navigation = useNavigation();
  const colleagues = useColleagues();
  const [createThread] = useCreateThreadMutation();
  // Kept across attempts, so that a retry after a lost response cannot create a second thread.
  const [id] = useState(createId);

  async function submitThread(values: ThreadValues): Promise<void> {
    const thread = await createThread({ id, ...values }).unwrap();
    onClose();
    navigation.navigate('Thread', { threadId: thread.id });
  }

  return (
    <FormSheet<ThreadValues>
      visible
      onClose={onClose}
      title="New internal thread"
      subtitle="All staff can read it. Clients never can."
      submitLabel="Start thread"
      disabledReason={useOfflineReason('start a thread')}
      initialValues={{ title: '', memberUids: [] }}
      validationSchema={threadSchema}
      onSubmit={withFormErrors(submitThread)}
    >
      {({ values, errors, setFieldValue }) => (
        <>
          <TextField name="title" label="Subject" placeholder="Extension plan" autoFocus />
          {colleagues.length > 0 && (
            <Field
              label="Members"
              hint="New messages show as unread for them."
              error={errors.memberUids?.toString()}
            >
              <View>
                {colleagues.map(({ uid, displayName }) => (
                  <OptionRow
                    key={uid}
                    option={{ value: uid, label: displayName }}
                    role="checkbox"
                    checked={values.memberUids.includes(uid)}
                    onPress={() => setFieldValue('memberUids', toggleItem(values.memberUids, uid))}
                  />
                ))}
              </View>
            </Field>
          )}
        </>
      )}
    </FormSheet>
  );
}
