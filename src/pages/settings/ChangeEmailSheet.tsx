import { type ReactElement, useState } from 'react';
import { object } from 'yup';

import type { Schemas } from '../../api/types';
import { EmailField } from '../../components/form/EmailField';
import { PasswordField } from '../../components/form/PasswordField';
import { useNextField } from '../../components/form/useNextField';
import { withFormErrors } from '../../components/form/withFormErrors';
import { FormSheet } from '../../components/FormSheet';
import { emailAddressSchema } from '../../domain/fieldRules';
import { useOfflineReason } from '../../redux/connectivitySlice';
import { useSendEmailCodeMutation } from '../../services/auth';
import { enteredPasswordSchema } from '../auth/fieldRules';
import { EmailCodeSheet } from './EmailCodeSheet';

const requestSchema = object({ email: emailAddressSchema, currentPassword: enteredPasswordSchema });

export function ChangeEmailSheet({ onClose }: { onClose(): void }): ReactElement {
  const [sendEmailCode] = useSendEmailCodeMutation();
  const [sentRequest, setSentRequest] = useState<Schemas['EmailChangeRequest']>();
  const [passwordRef, focusPasswordProps] = useNextField();
  const offlineReason = useOfflineReason('change your email');
  if (sentRequest) return <EmailCodeSheet request={sentRequest} onClose={onClose} />;

  return (
    <FormSheet
      visible
      onClose={onClose}
      title="Change email"
      subtitle="You’ll get a code at the new address"
      submitLabel="Send code"
      disabledReason={offlineReason}
      initialValues={{ email: '', currentPassword: '' }}
      validationSchema={requestSchema}
      onSubmit={withFormErrors(async ({ email, currentPassword }) => {
        const request = { email: email.trim(), currentPassword };
        await sendEmailCode(request).unwrap();
        setSentRequest(request);
      })}
    >
      {({ submitForm }) => (
        <>
          <EmailField name="email" label="New email" autoFocus {...focusPasswordProps} />
          <PasswordField
            ref={passwordRef}
            name="currentPassword"
            label="Current password"
            purpose="current"
            returnKeyType="go"
            onSubmitEditing={submitForm}
          />
        </>
      )}
    </FormSheet>
  );
}
