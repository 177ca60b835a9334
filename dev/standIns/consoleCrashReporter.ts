import type { CrashReporter } from '../../src/platform/types';

export const consoleCrashReporter: CrashReporter = {
  reportCrash: (error) => console.error('Crash report:', error),
};
