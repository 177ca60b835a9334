import { type ReactElement, useState } from 'react';

import { Eye, EyeSlash, Lock } from '../icons';
import { InputButton } from '../InputButton';
import { TextField, type TextFieldProps } from './TextField';

type PasswordFieldProps = TextFieldProps & { purpose: 'current' | 'new' };

export function PasswordField({ purpose, ...fieldProps }: PasswordFieldProps): ReactElement {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      icon={Lock}
      {...fieldProps}
      secureTextEntry={!isRevealed}
      autoCapitalize="none"
      autoCorrect={false}
      spellCheck={false}
      smartInsertDelete={false}
      autoComplete={purpose === 'new' ? 'new-password' : 'current-password'}
      trailing={
        <InputButton
          icon={isRevealed ? EyeSlash : Eye}
          label={isRevealed ? 'Hide password' : 'Show password'}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
    />
  );
}
