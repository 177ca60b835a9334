import type { ReactElement } from 'react';

import { TextInput, type TextInputProps } from '../TextInput';
import { Field, type FormFieldProps } from './Field';
import { useFormField } from './useFormField';

export type TextFieldProps = FormFieldProps & Omit<TextInputProps, 'value' | 'hasError'>;

export function TextField({
  name,
  label,
  hint,
  hintTone,
  onChangeText,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { value, error, setValue, markTouched } = useFormField<string | null>(name);
  return (
    <Field label={label} hint={hint} hintTone={hintTone} error={error}>
      <TextInput
        {...inputProps}
        label={label}
        accessibilityHint={error ?? hint}
        value={value ?? ''}
        hasError={Boolean(error)}
        onChangeText={(text) => {
          setValue(text);
          onChangeText?.(text);
        }}
        onBlur={(event) => {
          // An error under an empty field can wait for the submit.
          if (value) markTouched();
          onBlur?.(event);
        }}
      />
    </Field>
  );
}
