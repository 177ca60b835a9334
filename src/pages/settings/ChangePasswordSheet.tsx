import type { ReactElement } from 'react';
import { object } from 'yup';
import { PasswordField } from '../../components/form/PasswordField';
import { useNextField } from '../../components/form/useNextField';
import { withFormErrors } from '../../components/form/withFormErrors';
import { FormSheet } from '../../components/FormSheet';
import { showToast } from '../../components/toast';
import { newPasswordSchema } from '../../domain/fieldRules';
import { useOfflineReason } from '../../redux/connectivitySlice';
import { useChangePasswordMutation } from '../../services/auth';
import { enteredPasswordSchema } from '../auth/fieldRules';
import { NewPasswordField } from '../auth/NewPasswordField';

const changeSchema = object({
  currentPassword: enteredPasswordSchema,
  newPassword: newPasswordSchema,
});

export function ChangePasswordSheet({ onClose }: { onClose(): void }): ReactElement {
  const [changePassword] = useChangePasswordMutation();
  const [newPasswordRef, focusNewPasswordProps] = useNextField();
  return (
    <FormSheet
      visible
      onClose={onClose}
      title="Change password"
      subtitle="Your other devices will be signed out"
      submitLabel="Change password"
      disabledReason={useOfflineReason('change your password')}
      initialValues={{ currentPassword: '', newPassword: '' }}
      validationSchema={changeSchema}
      onSubmit={withFormErrors(async (values) => {
        await changePassword(values).unwrap();
        showToast('Password changed');
        onClose();
      })}
    >
      <PasswordField
        name="currentPassword"
        label="Current password"
        purpose="current"
        autoFocus
        {...focusNewPasswordProps}
      />
      <NewPasswordField ref={newPasswordRef} name="newPassword" label="New password" />
    </FormSheet>
  );
}
