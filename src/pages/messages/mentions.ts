/** A mention is `@` and a staff member's display name, as in server/src/tickbook/threads/mentions.py. */

const PARTIAL_MENTION_PATTERN = /(?:^|\s)@([^@\n]{0,40})$/;

/** Returns what follows the `@` that is being typed at `cursor`, if there is one. */
export function findPartialMention(text: string, cursor: number): string | undefined {
  return PARTIAL_MENTION_PATTERN.exec(text.slice(0, cursor))?.[1];
}

export function matchesPartialMention(name: string, partialMention: string): boolean {
  return ` ${name.toLowerCase()}`.includes(` ${partialMention.toLowerCase()}`);
}

export function completeMention(
  text: string,
  cursor: number,
  name: string,
): { text: string; cursor: number } {
  const head = `${text.slice(0, text.lastIndexOf('@', cursor - 1))}@${name} `;
  return { text: head + text.slice(cursor).replace(/^ /, ''), cursor: head.length };
}

/** Splits `body` into plain text, at even indexes, and mentions, at odd indexes. */
export function splitMentions(body: string, names: string[]): string[] {
  if (names.length === 0 || !body.includes('@')) return [body];
  const alternatives = [...names]
    .sort((a, b) => b.length - a.length)
    .map((name) => name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&'));
  return body.split(new RegExp(`(?<!\\w)(@(?:${alternatives.join('|')}))(?!\\w)`, 'i'));
}
