import type { LinkingOptions, PathConfigMap } from '@react-navigation/native';
import { clearInitialURL, createURL } from 'expo-linking';

import { showToast } from '../components/toast';
import { HOME_ROUTE_NAMES, type Audience } from './audience';
import type { StackParamList } from './types';

// An id from a link becomes part of a request's path.
const THREAD = { path: 'thread/:threadId', parse: { threadId: encodeURIComponent } };
const JOB = { path: 'job/:jobId', parse: { jobId: encodeURIComponent } };

const LINKED_SCREENS: Record<Audience, PathConfigMap<StackParamList>> = {
  signedOut: { AcceptInvite: 'invite/:code' },
  twoStepGate: {},
  staff: { Thread: THREAD, JobDetail: JOB },
  admin: { Thread: THREAD, JobDetail: JOB },
  client: { Thread: THREAD },
};

/** Holds the link that launched the app, or one that has to wait for a sign-in or a sign-out. */
export class DeferredLink {
  constructor(private url: string | null) {}

  defer(url: string): void {
    this.url = url;
  }

  take(): string | null {
    const { url } = this;
    this.url = null;
    return url;
  }
}

function isInviteUrl(url: string): boolean {
  return url.includes('/invite/');
}

function canOpenNow(url: string, audience: Audience): boolean {
  return audience !== 'twoStepGate' && isInviteUrl(url) === (audience === 'signedOut');
}

export function createLinking(
  audience: Audience,
  deferredLink: DeferredLink,
): LinkingOptions<StackParamList> {
  const homeRouteName = HOME_ROUTE_NAMES[audience];
  return {
    prefixes: [createURL('/'), 'tickbook://'],
    config: {
      initialRouteName: homeRouteName,
      screens: { [homeRouteName]: '', ...LINKED_SCREENS[audience] },
    },
    getInitialURL: () => deferredLink.take(),
    filter(url) {
      // The native module keeps the last link, which would open again after each restart of the UI.
      clearInitialURL();
      if (canOpenNow(url, audience)) return true;
      deferredLink.defer(url);
      // The first link is read while rendering, before the toast host has mounted.
      if (isInviteUrl(url)) setTimeout(() => showToast('Sign out to accept this invite.'));

      return false;
    },
  };
}
