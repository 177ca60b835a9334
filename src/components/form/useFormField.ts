import { useField, useFormikContext } from 'formik';

interface FormField<Value> {
  value: Value;
  /** Set once the field was touched or the form was submitted. */
  error: string | undefined;
  setValue(value: Value): void;
  markTouched(): void;
}

export function useFormField<Value>(name: string): FormField<Value> {
  const [{ value }, { error, touched }, helpers] = useField<Value>(name);
  const { submitCount } = useFormikContext();
  return {
    value,
    error: touched || submitCount > 0 ? error : undefined,
    setValue: (nextValue) => void helpers.setValue(nextValue),
    // Validating here would erase the errors that the server reported for the other fields.
    markTouched: () => void helpers.setTouched(true, false),
  };
}
