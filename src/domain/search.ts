// Combining accents, periods, commas and apostrophes, as in server/src/tickbook/clients/name_keys.py.
const IGNORED_CHARACTERS_PATTERN = /[\u0300-\u036f.,'\u2018\u2019]/g;

/** Returns `text` without letter case, accents or minor punctuation. */
export function toSearchKey(text: string): string {
  return text.normalize('NFKD').replace(IGNORED_CHARACTERS_PATTERN, '').toLowerCase();
}

/** Whether every word of `search` occurs in one of `texts`. */
export function matchesSearch(
  search: string | null | undefined,
  texts: (string | null)[],
): boolean {
  if (!search) return true;
  const searchKey = toSearchKey(texts.join(' '));
  return toSearchKey(search)
    .split(/\s+/)
    .every((word) => searchKey.includes(word));
}

/** Orders by UTF-16 code unit, which suits dates, ids and search keys. */
export function compareText(a: string, b: string): number {
  return Number(a > b) - Number(a < b);
}
