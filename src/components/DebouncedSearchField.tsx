import { type ComponentProps, type ReactElement, useEffect, useState } from 'react';

import { SearchField } from './SearchField';
import { DEBOUNCE_DELAY_MS } from './useDebouncedValue';
import { useLatestCallback } from './useLatestCallback';

/** Calls `onChangeText` once typing pauses, so that a key renders the field and not its screen. */
export function DebouncedSearchField({
  value,
  onChangeText,
  ...props
}: ComponentProps<typeof SearchField>): ReactElement {
  const [typedText, setTypedText] = useState<string | null>(null);
  const reportText = useLatestCallback(onChangeText);
  useEffect(() => {
    if (typedText === null) return undefined;
    const timeout = setTimeout(() => {
      reportText(typedText);
      setTypedText(null);
    }, DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [typedText, reportText]);

  return <SearchField {...props} value={typedText ?? value} onChangeText={setTypedText} />;
}
