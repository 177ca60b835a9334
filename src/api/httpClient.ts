import { create, type AxiosInstance, type AxiosRequestConfig, type AxiosResponse } from 'axios';

import { createApiError, type ApiError } from './apiError';

export const REQUEST_TIMEOUT_MS = 15_000;

export type HttpRequest = { url: string } & Pick<
  AxiosRequestConfig,
  'method' | 'params' | 'data' | 'responseType' | 'timeout'
> & { headers?: Record<string, string> };

export type RequestResult = { data: unknown; error?: undefined } | { error: ApiError };

export function createHttpClient(apiUrl: string): AxiosInstance {
  return create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    paramsSerializer: { indexes: null },
    validateStatus: null,
  });
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

function toApiError({ status, data }: AxiosResponse): ApiError {
  // The body is text when the request set `responseType`, or when a proxy answered.
  const body = (typeof data === 'string' ? parseJson(data) : data) as Partial<ApiError> | null;
  return {
    status,
    code: body?.code ?? (status >= 500 ? 'internal_error' : 'unexpected_response'),
    message: body?.message ?? `The server answered with status ${status}`,
    fieldErrors: body?.fieldErrors ?? [],
  };
}

/** A Wi-Fi sign-in page answers 200 with HTML, which must not count as a saved write. */
function isFromCaptivePortal(response: AxiosResponse): boolean {
  return String(response.headers['content-type']).startsWith('text/html');
}

/** Never rejects. The axios error is dropped because it holds the token and the request body. */
export async function sendHttpRequest(
  httpClient: AxiosInstance,
  request: HttpRequest,
): Promise<RequestResult> {
  const response = await httpClient.request(request).catch(() => null);
  if (response !== null && response.status >= 300) return { error: toApiError(response) };
  if (response === null || isFromCaptivePortal(response)) {
    const operation = `${request.method ?? 'GET'} ${request.url}`;
    return { error: createApiError(null, 'no_response', `No response to ${operation}`) };
  }
  return { data: response.data };
}
