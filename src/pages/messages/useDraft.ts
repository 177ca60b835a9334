import { useState } from 'react';

import { maskTaxIds } from '../../domain/taxId';
import { definePreference, usePreference, type Preference } from '../../redux/preferencesSlice';

export function getDraftPreference(threadId: string): Preference<string> {
  return definePreference(`draft/${threadId}`, '');
}

/** The composer's text. It is stored on the device, where a full tax ID keeps only 4 digits. */
export function useDraft(threadId: string): [string, (text: string) => void] {
  const [storedDraft, storeDraft] = usePreference(getDraftPreference(threadId));
  const [typedDraft, setTypedDraft] = useState('');

  function changeDraft(text: string): void {
    setTypedDraft(text);
    storeDraft(maskTaxIds(text));
  }
  // The stack can hold two screens of one thread. `storedDraft` has the latest edit of either.
  return [maskTaxIds(typedDraft) === storedDraft ? typedDraft : storedDraft, changeDraft];
}
