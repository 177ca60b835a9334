import { useRef, type RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

/** Returns the ref of a field, and the props that make an earlier field's return key focus it. */
export function useNextField(): [RefObject<TextInput | null>, TextInputProps] {
  const ref = useRef<TextInput>(null);
  return [
    ref,
    {
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => ref.current?.focus(),
    },
  ];
}
