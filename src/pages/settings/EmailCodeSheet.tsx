import type { ReactElement } from 'react';
import { object } from 'yup';

import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { withFormErrors } from '../../components/form/withFormErrors';
import { FormSheet } from '../../components/FormSheet';
import { showResultToast } from '../../components/showResultToast';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { useOfflineReason } from '../../redux/connectivitySlice';
import { useChangeEmailMutation, useSendEmailCodeMutation } from '../../services/auth';
import { CodeField } from '../auth/CodeField';
import { enteredCodeSchema } from '../auth/fieldRules';

interface EmailCodeSheetProps {
  /** The request that sent the code. "Send a new code" repeats it. */
  request: Schemas['EmailChangeRequest'];
  onClose(): void;
}

const codeSchema = object({ code: enteredCodeSchema });

export function EmailCodeSheet({ request, onClose }: EmailCodeSheetProps): ReactElement {
  const [sendEmailCode] = useSendEmailCodeMutation();
  const [changeEmail] = useChangeEmailMutation();
  return (
    <FormSheet
      visible
      onClose={onClose}
      title="Check your email"
      submitLabel="Change email"
      disabledReason={useOfflineReason('change your email')}
      initialValues={{ code: '' }}
      validationSchema={codeSchema}
      onSubmit={withFormErrors(async (values) => {
        await changeEmail(values).unwrap();
        showToast('Email changed');
        onClose();
      })}
    >
      <Text color="textSecondary">
        A code is on its way to {request.email}. It works for 30 minutes.
      </Text>
      <CodeField name="code" label="Code" autoFocus />
      <Button
        label="Send a new code"
        variant="text"
        onPress={() => showResultToast(sendEmailCode(request).unwrap(), 'New code sent')}
      />
    </FormSheet>
  );
}
