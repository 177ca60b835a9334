import { useState } from 'react';

import { containsFullTaxId } from '../../domain/taxId';
import { definePreference, usePreference, type Preference } from '../../redux/preferencesSlice';

// Nine or more digits, with at most one separator between any two.
const LONG_NUMBER_PATTERN = /\d(?:[ .\u2010-\u2015\u2212-]?\d){8,}/g;
const LEADING_DIGIT_PATTERN = /\d(?=(?:\D?\d){4})/g;

function maskTaxIds(text: string): string {
  if (!containsFullTaxId(text)) return text;
  return text.replace(LONG_NUMBER_PATTERN, (digits) => digits.replace(LEADING_DIGIT_PATTERN, '•'));
}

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
