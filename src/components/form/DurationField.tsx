import type { ReactElement } from 'react';

import { TextInput } from '../TextInput';
import { Field, type FormFieldProps } from './Field';
import { useDurationField } from './useDurationField';

interface DurationFieldProps extends FormFieldProps {
  placeholder?: string;
}

export function DurationField({
  name,
  placeholder = '2h 30m',
  ...fieldProps
}: DurationFieldProps): ReactElement {
  const { error, inputProps } = useDurationField(name);
  return (
    <Field {...fieldProps} error={error}>
      <TextInput
        {...inputProps}
        label={fieldProps.label}
        placeholder={placeholder}
        hasError={Boolean(error)}
      />
    </Field>
  );
}
