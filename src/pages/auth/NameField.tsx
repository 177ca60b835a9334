import type { ReactElement } from 'react';
import { TextField, type TextFieldProps } from '../../components/form/TextField';
import { User } from '../../components/icons';

export function NameField(props: Omit<TextFieldProps, 'label'>): ReactElement {
  return (
    <TextField
      label="Your name"
      icon={User}
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      {...props}
    />
  );
}
