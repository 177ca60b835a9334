import { execFileSync } from 'node:child_process';

import { DEV_DIRECTORY, PYTHON_PATH } from '../../dev/launcher/paths';
import { getVariable } from './environment';

/** Makes the invite for `email` expire as if it had been sent `dayCount` days earlier. */
export function ageInvite(email: string, dayCount: number): void {
  execFileSync(PYTHON_PATH, ['-m', 'tickbook_dev.age_invite', email, String(dayCount)], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, DATABASE_URL: getVariable('E2E_DATABASE_URL') },
  });
}
