import { sendHttpRequest } from '../api/httpClient';
import type { Schemas } from '../api/types';
import type { AppThunk } from '../redux/hooks';
import { preferencesLoaded } from '../redux/preferencesSlice';
import {
  createProfile,
  getToday,
  sessionEnded,
  sessionStarted,
  type EndReason,
  type Profile,
} from '../redux/sessionSlice';
import { queueReadFailed, storageWriteFailed } from '../redux/storageStatusSlice';
import { api } from '../services/base';
import { responsesReplaced } from './responseCacheSlice';
import { queueLoaded } from './writeQueueSlice';

function openSession(token: string, profile: Profile): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { deviceStorage }) => {
    const memberData = await deviceStorage.openMember(profile.member.uid);
    dispatch(responsesReplaced(memberData.responses));
    dispatch(queueLoaded(memberData.entries));
    dispatch(preferencesLoaded(memberData.preferences));
    if (!memberData.isQueueComplete) dispatch(queueReadFailed());
    dispatch(sessionStarted({ token, profile, today: getToday(profile) }));
  };
}

/** Restores the last session from the device alone, so that launch awaits no request. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device, deviceStorage }) => {
    const [token, profile] = await Promise.all([
      device.tokenStorage.readToken().catch(() => null),
      deviceStorage.loadProfile(),
    ]);
    // A token without a profile is one that the iOS keychain kept through a reinstall.
    if (token === null || profile === undefined) dispatch(sessionEnded({ endReason: null }));
    else await dispatch(openSession(token, profile));
  };
}

export function startSession(response: Schemas['SessionRead']): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    const profile = createProfile(response);
    await device.tokenStorage
      .writeToken(response.token)
      .catch(() => dispatch(storageWriteFailed()));
    await dispatch(openSession(response.token, profile));
  };
}

/** Signs out at once, also offline. The server revokes the session if it can be reached. */
export function signOut(): AppThunk {
  return (dispatch, getState, { httpClient }) => {
    const headers = { Authorization: `Bearer ${getState().session.token}` };
    void sendHttpRequest(httpClient, { url: '/auth/logout', method: 'POST', headers });
    dispatch(sessionEnded({ endReason: null }));
  };
}

/** Signs out after the account with `uid` was deleted, and keeps nothing of it on the device. */
export function signOutAndErase(
  uid: string,
  endReason: EndReason | null = null,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { deviceStorage }) => {
    dispatch(sessionEnded({ endReason }));
    await deviceStorage.eraseMember(uid).catch(() => dispatch(storageWriteFailed()));
  };
}

/** Deletes the token, the cache and files. The queue stays for the same member's next session. */
export function clearSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device, deviceStorage }) => {
    dispatch(api.util.resetApiState());
    dispatch(responsesReplaced({}));
    dispatch(queueLoaded([]));
    dispatch(preferencesLoaded({}));
    await Promise.all([
      device.tokenStorage.deleteToken(),
      deviceStorage.closeMember(),
      device.deleteTemporaryFiles(),
    ]).catch(() => dispatch(storageWriteFailed()));
  };
}
