import type { LinkingOptions, PathConfigMap } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import { HOME_ROUTE_NAMES, type Audience } from './audience';
import type { StackParamList } from './types';

const INVITE = 'invite/:code';
// An id from a link becomes part of a request's path.
const THREAD = { path: 'thread/:threadId', parse: { threadId: encodeURIComponent } };
const JOB = { path: 'job/:jobId', parse: { jobId: encodeURIComponent } };

const LINKED_SCREENS: Record<Audience, PathConfigMap<StackParamList>> = {
  signedOut: { AcceptInvite: INVITE },
  twoStepGate: {},
  staff: { AcceptInvite: INVITE, Thread: THREAD, JobDetail: JOB },
  admin: { AcceptInvite: INVITE, Thread: THREAD, JobDetail: JOB },
  client: { AcceptInvite: INVITE, Thread: THREAD },
};

/** Holds the link that launched the app, or one that has to wait for a sign-in . */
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

function canOpenNow(url: string, audience: Audience): boolean {
  return audience === 'signedOut' ? url.includes('/invite/') : audience !== 'twoStepGate';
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
      if (canOpenNow(url, audience)) return true;
      deferredLink.defer(url);

      return false;
    },
  };
}
