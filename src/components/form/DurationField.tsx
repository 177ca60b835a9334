import { type ReactElement, useState } from 'react';

import { formatDuration, parseDuration } from '../../domain/duration';
import { TextInput } from '../TextInput';
import { Field, type FormFieldProps } from './Field';
import { useFormField } from './useFormField';

interface DurationFieldProps extends FormFieldProps {
  placeholder?: string;
}

/** Its value is a number of minutes, null while empty, or NaN while the text does not parse. */
export function DurationField({
  name,
  placeholder = '2h 30m',
  ...fieldProps
}: DurationFieldProps): ReactElement {
  const { value, error, setValue, markTouched } = useFormField<number | null>(name);
  const [draft, setDraft] = useState<{ text: string; minutes: number | null } | null>(null);
  const formattedValue = value === null || Number.isNaN(value) ? '' : formatDuration(value);
  // The draft is obsolete once something other than this field has set the value.
  const text = draft && Object.is(draft.minutes, value) ? draft.text : formattedValue;

  return (
    <Field {...fieldProps} error={error}>
      <TextInput
        label={fieldProps.label}
        placeholder={placeholder}
        value={text}
        hasError={Boolean(error)}
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        returnKeyType="done"
        maxLength={12}
        onChangeText={(nextText) => {
          const minutes = nextText.trim() === '' ? null : (parseDuration(nextText) ?? NaN);
          setDraft({ text: nextText, minutes });
          setValue(minutes);
        }}
        onBlur={() => {
          markTouched();
          if (!Number.isNaN(value)) setDraft(null);
        }}
      />
    </Field>
  );
}
