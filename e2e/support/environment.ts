import { env } from 'node:process';

/** The global setup sets these variables, unless they already name servers that are running. */
type VariableName = 'E2E_APP_URL' | 'E2E_PROXY_URL' | 'E2E_DATABASE_URL' | 'E2E_MAIL_DIRECTORY';

export function getVariable(name: VariableName): string {
  const value = env[name];
  if (!value) throw new Error(`Environment variable ${name} is not set`);
  return value;
}
