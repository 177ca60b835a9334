const DASH = String.raw`[-\u2010-\u2015\u2212]`;

// Keep equal to the pattern in server/src/tickbook/core/tax_ids.py.
const FULL_TAX_ID_PATTERN = new RegExp(
  [
    String.raw`(?<!\d)\d{3}${DASH}\d{2}${DASH}\d{4}(?!\d)`,
    String.raw`(?<!\d)\d{2}${DASH}\d{7}(?!\d)`,
    String.raw`\b(?:SSN|EIN|FEIN|ITIN|TIN)(?:[\s:#=.-]|is|no|number){0,12}(?:\d[ .-]?){8}\d(?!\d)`,
  ].join('|'),
  'i',
);

// The digits around a dash of a UUID can look like an EIN.
const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;
// Nine or more digits, with at most one separator between any two.
const LONG_NUMBER_PATTERN = /\d(?:[ .\u2010-\u2015\u2212-]?\d){8,}/g;
const LEADING_DIGIT_PATTERN = /\d(?=(?:\D?\d){4})/g;

export const FULL_TAX_ID_MESSAGE = 'That looks like a full tax ID. Use only the last 4 digits.';

export function containsFullTaxId(text: string): boolean {
  return FULL_TAX_ID_PATTERN.test(text);
}

/** Keeps only the last 4 digits of a full tax ID, so that `text` can be stored. */
export function maskTaxIds(text: string): string {
  if (!containsFullTaxId(text)) return text;
  return text.replace(LONG_NUMBER_PATTERN, (digits) => digits.replace(LEADING_DIGIT_PATTERN, '•'));
}

/** Returns the path of the first text in `value` that holds a full tax ID. */
export function findFullTaxIdPath(value: unknown): string[] | undefined {
  if (typeof value === 'string')
    return !UUID_PATTERN.test(value) && containsFullTaxId(value) ? [] : undefined;
  if (typeof value !== 'object' || value === null) return undefined;
  for (const [key, child] of Object.entries(value)) {
    const path = findFullTaxIdPath(child);
    if (path) return [key, ...path];
  }
  return undefined;
}
