import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from '../../components/form/TextField';
import { Key } from '../../components/icons';

const CODE_MAX_LENGTH = 64;

interface CodeFieldProps extends TextFieldProps {
  /** An authenticator's code has digits only. Emailed and recovery codes also have letters. */
  isNumeric?: boolean;
}

/** A one-time code. By default its return key submits the form. */
export function CodeField({ isNumeric = false, ...fieldProps }: CodeFieldProps): ReactElement {
  const { submitForm } = useFormikContext();
  return (
    <TextField
      icon={Key}
      keyboardType={isNumeric ? 'number-pad' : 'default'}
      autoCapitalize="characters"
      autoCorrect={false}
      autoComplete="one-time-code"
      maxLength={CODE_MAX_LENGTH}
      returnKeyType="go"
      onSubmitEditing={submitForm}
      {...fieldProps}
    />
  );
}
