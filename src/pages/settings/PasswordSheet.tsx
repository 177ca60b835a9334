import type { ReactElement } from 'react';
import { object } from 'yup';
import { PasswordField } from '../../components/form/PasswordField';
import { withFormErrors } from '../../components/form/withFormErrors';
import { FormSheet } from '../../components/FormSheet';
import { Text } from '../../components/Text';
import { useOfflineReason } from '../../redux/connectivitySlice';
import { enteredPasswordSchema } from '../auth/fieldRules';

interface PasswordSheetProps {
  visible: boolean;
  onClose(): void;
  title: string;
  message: string;
  submitLabel: string;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onSubmit(confirmation: { password: string }): Promise<unknown>;
}

const passwordSchema = object({ password: enteredPasswordSchema });

/** Asks for the member's password before a change to their two-step sign-in. */
export function PasswordSheet({
  message,
  onSubmit,
  ...sheetProps
}: PasswordSheetProps): ReactElement {
  return (
    <FormSheet
      {...sheetProps}
      disabledReason={useOfflineReason('change two-step sign-in')}
      initialValues={{ password: '' }}
      validationSchema={passwordSchema}
      onSubmit={withFormErrors(async (values) => {
        await onSubmit(values);
        sheetProps.onClose();
      })}
    >
      {({ submitForm }) => (
        <>
          <Text color="textSecondary">{message}</Text>
          <PasswordField
            name="password"
            label="Password"
            purpose="current"
            autoFocus
            returnKeyType="go"
            onSubmitEditing={submitForm}
          />
        </>
      )}
    </FormSheet>
  );
}
