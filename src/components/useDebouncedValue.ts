import { useEffect, useState } from 'react';

export const DEBOUNCE_DELAY_MS = 200;

export function useDebouncedValue<Value>(value: Value): Value {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timeout = setTimeout(() => setDebouncedValue(value), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [value]);
  return debouncedValue;
}
