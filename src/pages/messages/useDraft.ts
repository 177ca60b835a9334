import { useState } from 'react';

import { containsFullTaxId } from '../../domain/taxId';
import { definePreference, usePreference } from '../../redux/preferencesSlice';

// A digit that at least four more digits of the same number follow.
const LEADING_DIGIT_PATTERN = /\d(?=(?:[ .\u2010-\u2015\u2212-]?\d){4})/g;

/** The composer's text. It is stored on the device, where a full tax ID keeps only 4 digits. */
export function useDraft(threadId: string): [string, (text: string) => void] {
  const [storedDraft, storeDraft] = usePreference(definePreference(`draft/${threadId}`, ''));
  const [draft, setDraft] = useState(storedDraft);

  function changeDraft(text: string): void {
    setDraft(text);
    storeDraft(containsFullTaxId(text) ? text.replace(LEADING_DIGIT_PATTERN, '•') : text);
  }
  return [draft, changeDraft];
}
