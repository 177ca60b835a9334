export interface FieldError {
  field: string;
  code: string;
  message: string;
}

/** A failed request or write, as a plain object so that it can be stored. */
export interface ApiError {
  /** The HTTP status, or null when the server did not answer. */
  status: number | null;
  code: string;
  message: string;
  fieldErrors: FieldError[];
}

const TRANSIENT_STATUSES = [408, 429, 502, 503, 504];

export function createApiError(status: number | null, code: string, message: string): ApiError {
  return { status, code, message, fieldErrors: [] };
}

export function isApiError(error: unknown): error is ApiError {
  return typeof error === 'object' && error !== null && 'code' in error && 'fieldErrors' in error;
}

export function isTwoStepSetupError(error: ApiError): boolean {
  return error.code === 'two_step_setup_required';
}

/** Whether the same request may succeed later without any change. */
export function isTransientError(error: ApiError): boolean {
  return (
    error.status === null || isTwoStepSetupError(error) || TRANSIENT_STATUSES.includes(error.status)
  );
}

/** False for a 404 from a proxy, which says nothing about the resource. */
export function isNotFoundError(error: unknown): boolean {
  return isApiError(error) && error.status === 404 && error.code !== 'unexpected_response';
}
