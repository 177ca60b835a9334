import { createApiError, isTwoStepSetupError } from '../api/apiError';
import { sendHttpRequest, type HttpRequest, type RequestResult } from '../api/httpClient';
import { serverLost, serverReached } from '../redux/connectivitySlice';
import type { AppThunk } from '../redux/hooks';
import { accountDeleted, sessionEnded, twoStepSetupRequired } from '../redux/sessionSlice';

// No response, or a proxy that cannot reach the server.
const UNREACHABLE_STATUSES = [null, 502, 504];

/** Sends `request` with the session's token, updates the online state, and signs out on a 401. */
export function sendRequest(request: HttpRequest): AppThunk<Promise<RequestResult>> {
  return async (dispatch, getState, { httpClient }) => {
    const { token } = getState().session;
    const headers = { ...request.headers, ...(token && { Authorization: `Bearer ${token}` }) };
    const result = await sendHttpRequest(httpClient, { ...request, headers });
    const currentToken = getState().session.token;
    if (token === null || currentToken === null) return result;
    if (token !== currentToken) {
      // The response may hold another member's data, which a caller would store.
      const message = `The session changed during the request to ${request.url}`;
      return { error: createApiError(null, 'no_response', message) };
    }

    const isUnreachable = result.error && UNREACHABLE_STATUSES.includes(result.error.status);
    dispatch(isUnreachable ? serverLost() : serverReached());
    if (result.error?.code === 'account_deleted') dispatch(accountDeleted());
    else if (result.error?.status === 401) dispatch(sessionEnded({ endReason: 'expired' }));
    if (result.error && isTwoStepSetupError(result.error)) dispatch(twoStepSetupRequired());
    return result;
  };
}
