import type { ApiError } from '../api/apiError';
import type { Page } from '../api/types';
import { MAX_PAGE_SIZE, type Cursor } from './base';

type Result<Data> = { data: Data; error?: undefined } | { error: ApiError };
type SendRequest = (request: { url: string; params: Record<string, unknown> }) => unknown;

/** The `queryFn` of a list that is short enough to be held whole. */
export async function fetchAllPages<Item>(
  sendRequest: SendRequest,
  url: string,
  params: Record<string, unknown>,
): Promise<Result<Item[]>> {
  const items: Item[] = [];
  let cursor: Cursor = null;
  do {
    const request = { url, params: { ...params, cursor, limit: MAX_PAGE_SIZE } };
    const result = (await sendRequest(request)) as Result<Page<Item>>;
    if (result.error) return { error: result.error };
    items.push(...result.data.items);
    cursor = result.data.nextCursor;
  } while (cursor !== null);
  return { data: items };
}
