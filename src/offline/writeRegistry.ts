import { clientWriteDefinitions } from './clients/clientWrites';
import { jobWriteDefinitions } from './jobs/jobWrites';
import { messageWriteDefinitions } from './messages/messageWriteDefinitions';
import { timeEntryWriteDefinitions } from './timeEntries/timeEntryWrites';
import type { WriteDefinition } from './writeDefinition';
import type { QueueEntry } from './writeQueueSlice';

const DEFINITIONS_BY_KIND = new Map<string, WriteDefinition>(
  [
    ...clientWriteDefinitions,
    ...jobWriteDefinitions,
    ...messageWriteDefinitions,
    ...timeEntryWriteDefinitions,
  ].map((definition) => [definition.kind, definition]),
);

export function isWriteKind(kind: unknown): boolean {
  return typeof kind === 'string' && DEFINITIONS_BY_KIND.has(kind);
}

export function getDefinition({ kind }: Pick<QueueEntry, 'kind'>): WriteDefinition {
  const definition = DEFINITIONS_BY_KIND.get(kind);
  if (definition === undefined) throw new Error(`No write definition has kind "${kind}"`);
  return definition;
}

export function isEntryForItem(entry: QueueEntry, itemId: string): boolean {
  return getDefinition(entry).getItemIds(entry.payload).includes(itemId);
}

/** Whether `entry` refers to an id that `creator` creates. */
export function dependsOnEntry(entry: QueueEntry, creator: QueueEntry): boolean {
  const createdIds = getDefinition(creator).getCreatedIds?.(creator.payload) ?? [];
  if (entry.id === creator.id || createdIds.length === 0) return false;
  const definition = getDefinition(entry);
  const ownIds = definition.getCreatedIds?.(entry.payload) ?? [];
  return [
    ...definition.getItemIds(entry.payload),
    ...(definition.getDependencyIds?.(entry.payload) ?? []),
  ].some((id) => createdIds.includes(id) && !ownIds.includes(id));
}

/** Returns the entries that need `creator`, directly or through one another, in queue order. */
export function findDependents(creator: QueueEntry, entries: QueueEntry[]): QueueEntry[] {
  const chain = [creator];
  for (const entry of entries) {
    if (entry.id !== creator.id && chain.some((link) => dependsOnEntry(entry, link))) {
      chain.push(entry);
    }
  }
  return chain.slice(1);
}
