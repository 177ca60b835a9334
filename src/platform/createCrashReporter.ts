import type * as CrashlyticsModule from '@react-native-firebase/crashlytics';

import type { CrashReporter } from './types';

/**
 * Starts Crashlytics, which then records native crashes and uncaught errors by itself. The app
 * sets no user id, log or attribute. A build without the Firebase files has no native module, so
 * the package must not be evaluated there, and reports are dropped.
 */
export function createCrashReporter(hasFirebase: boolean): CrashReporter {
  if (!hasFirebase) return { reportCrash: () => undefined };
  const { getCrashlytics, recordError }: typeof CrashlyticsModule =
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- conditional, and synchronous
    require('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();
  return { reportCrash: (error) => recordError(crashlytics, error) };
}
