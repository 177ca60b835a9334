import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { PasswordField } from '../../components/form/PasswordField';
import type { TextFieldProps } from '../../components/form/TextField';

/** The last field of a form that sets a password. Its return key submits the form. */
export function NewPasswordField(props: TextFieldProps): ReactElement {
  const { submitForm } = useFormikContext();
  return (
    <PasswordField
      purpose="new"
      hint="At least 8 characters. Spaces and symbols are fine."
      returnKeyType="go"
      onSubmitEditing={submitForm}
      {...props}
    />
  );
}
