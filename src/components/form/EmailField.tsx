import type { ReactElement } from 'react';
import { Sms } from '../icons';
import { TextField, type TextFieldProps } from './TextField';

export function EmailField(props: TextFieldProps): ReactElement {
  return (
    <TextField
      icon={Sms}
      keyboardType="email-address"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="email"
      {...props}
    />
  );
}
