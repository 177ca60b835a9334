import { useState } from 'react';
import type { TextInputProps } from 'react-native';

import { formatDuration, parseDuration } from '../../domain/duration';
import { useFormField } from './useFormField';

interface DurationFieldState {
  /** Null while the text is empty, and NaN while it does not parse. */
  minutes: number | null;
  error: string | undefined;
  setMinutes(minutes: number): void;
  inputProps: TextInputProps;
}

/** Binds a text input that takes `90`, `1:30` or `1h 30m` to a form value in minutes. */
export function useDurationField(name: string): DurationFieldState {
  const { value, error, setValue, markTouched } = useFormField<number | null>(name);
  const [draft, setDraft] = useState<{ text: string; minutes: number | null } | null>(null);
  const formattedValue = value === null || Number.isNaN(value) ? '' : formatDuration(value);

  return {
    minutes: value,
    error,
    setMinutes: setValue,
    inputProps: {
      // The draft is obsolete once something other than the input has set the value.
      value: draft && Object.is(draft.minutes, value) ? draft.text : formattedValue,
      autoCapitalize: 'none',
      autoCorrect: false,
      keyboardType: 'numbers-and-punctuation',
      returnKeyType: 'done',
      maxLength: 12,
      onChangeText(text) {
        const minutes = text.trim() === '' ? null : (parseDuration(text) ?? NaN);
        setDraft({ text, minutes });
        setValue(minutes);
      },
      onBlur() {
        markTouched();
        if (!Number.isNaN(value)) setDraft(null);
      },
    },
  };
}
