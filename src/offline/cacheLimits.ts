/** Keeps the response cache within its size, without losing what the app needs offline. */
import { isPagedData } from './pagedData';
import type { SavedResponse, SavedResponses } from './responseCacheSlice';

const MAX_CACHE_CHARACTER_COUNT = 2_000_000;
const MAX_RESPONSE_CHARACTER_COUNT = 1_000_000;
const MAX_LIST_CHARACTER_COUNT = 600_000;
// Lower, because a thread is saved again with every message.
const MAX_THREAD_CHARACTER_COUNT = 100_000;
const MAX_RESPONSE_COUNT = 500;
const MAX_SEARCH_COUNT = 3;

const characterCountsByPart = new WeakMap<object, number>();

function hasItems(data: unknown): data is { items: object[] } {
  return typeof data === 'object' && data !== null && 'items' in data;
}

/** Returns the leading parts that fit in `maxCharacterCount`, and at least the first. */
function takeLeadingParts(allParts: object[], maxCharacterCount: number): [object[], number] {
  const parts: object[] = [];
  let characterCount = 0;
  for (const part of allParts) {
    const partCount = characterCountsByPart.get(part) ?? JSON.stringify(part).length;
    characterCountsByPart.set(part, partCount);
    if (parts.length > 0 && characterCount + partCount > maxCharacterCount) break;
    parts.push(part);
    characterCount += partCount;
  }
  return [parts, characterCount];
}

/** Keeps the leading pages of a list, and the newest messages of a thread. */
export function limitSize(
  endpointName: string,
  data: unknown,
): Pick<SavedResponse, 'data' | 'characterCount'> {
  if (isPagedData(data)) {
    const [pages, characterCount] = takeLeadingParts(data.pages, MAX_LIST_CHARACTER_COUNT);
    return { data: { pages, pageParams: data.pageParams.slice(0, pages.length) }, characterCount };
  }
  if (endpointName === 'getMessages' && hasItems(data)) {
    const [items, characterCount] = takeLeadingParts(data.items, MAX_THREAD_CHARACTER_COUNT);
    return { data: { items }, characterCount };
  }
  return { data, characterCount: JSON.stringify(data).length };
}

function isSearch({ argument }: SavedResponse): boolean {
  return Boolean((argument as { search?: string } | null | undefined)?.search);
}

/**
 * Evicts the oldest responses. A response in use, such as the templates, is rarely received again,
 * so it goes last. Lists get no such priority: a few long ones would leave no room for a new job.
 */
export function evictResponses(responses: SavedResponses, keysInUse: string[]): SavedResponses {
  const priorityKeys = new Set(keysInUse.filter((key) => !isPagedData(responses[key]?.data)));
  const ranked = Object.entries(responses).sort(
    ([keyA, a], [keyB, b]) =>
      Number(priorityKeys.has(keyB)) - Number(priorityKeys.has(keyA)) || b.sequence - a.sequence,
  );
  const kept: typeof ranked = [];
  let characterCount = 0;
  let searchCount = 0;
  for (const [key, response] of ranked) {
    if (isSearch(response)) searchCount += 1;
    if (isSearch(response) && searchCount > MAX_SEARCH_COUNT) continue;
    if (response.characterCount > MAX_RESPONSE_CHARACTER_COUNT) continue;
    characterCount += response.characterCount;
    if (characterCount > MAX_CACHE_CHARACTER_COUNT || kept.length === MAX_RESPONSE_COUNT) break;
    kept.push([key, response]);
  }
  return Object.fromEntries(kept);
}
