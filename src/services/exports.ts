import type { AppThunk } from '../redux/hooks';
import { sendRequest } from './sendRequest';

export interface ExportRequest {
  resource: 'clients' | 'jobs' | 'time-entries';
  params?: { dateFrom: string; dateTo: string };
}

const EXPORT_TIMEOUT_MS = 120_000;
const BYTE_ORDER_MARK = '\uFEFF';

/**
 * Resolves with the CSV text, or rejects with an `ApiError`. It is not an RTK Query endpoint
 * because that would keep megabytes of client data in the store.
 */
export function fetchExport({ resource, params }: ExportRequest): AppThunk<Promise<string>> {
  return async (dispatch) => {
    const result = await dispatch(
      sendRequest({
        url: `/exports/${resource}`,
        params,
        responseType: 'text',
        timeout: EXPORT_TIMEOUT_MS,
      }),
    );
    if (result.error) throw result.error;
    // Some platforms drop the mark when they decode a response, and Excel needs it to read UTF-8.
    const text = String(result.data);
    return text.startsWith(BYTE_ORDER_MARK) ? text : BYTE_ORDER_MARK + text;
  };
}
