import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

import { PYTHON_PATH, STATE_DIRECTORY } from './paths';
import { type Command, LaunchError, type ProcessGroup } from './ProcessGroup';

const STARTUP_TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 200;

export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgresql://127.0.0.1:5432/tickbook';
const REDIS_URL = process.env.REDIS_URL ?? 'redis://127.0.0.1:6379/0';

export interface BackendOptions {
  databaseUrl: string;
  apiHost: string;
  apiPort: number;
  smtpPort: number;
  mailDirectory: string;
  /** Whether to print each email and each request. */
  isVerbose: boolean;
}

/** The secret is kept, so that sessions survive a restart. */
function loadJwtSecret(): string {
  const secretPath = path.join(STATE_DIRECTORY, 'jwt-secret');
  if (!existsSync(secretPath)) {
    mkdirSync(STATE_DIRECTORY, { recursive: true });
    writeFileSync(secretPath, randomBytes(32).toString('hex'), { mode: 0o600 });
  }
  return readFileSync(secretPath, 'utf8');
}

export function getBackendEnv(options: BackendOptions): Record<string, string> {
  return {
    DATABASE_URL: options.databaseUrl,
    REDIS_URL,
    JWT_SECRET: process.env.JWT_SECRET ?? loadJwtSecret(),
    SMTP_HOST: '127.0.0.1',
    SMTP_PORT: String(options.smtpPort),
    SMTP_SECURITY: 'none',
    SMTP_SENDER: 'Tickbook <no-reply@example.com>',
    PYTHONUNBUFFERED: '1',
  };
}

export function createPythonCommand(options: BackendOptions, args: [string, ...string[]]): Command {
  return {
    name: args[0],
    executable: PYTHON_PATH,
    args: ['-m', ...args],
    env: getBackendEnv(options),
  };
}

async function waitUntilHealthy(apiUrl: string, exitSignal: AbortSignal): Promise<void> {
  const deadline = Date.now() + STARTUP_TIMEOUT_MS;
  while (Date.now() < deadline) {
    exitSignal.throwIfAborted();
    const response = await fetch(`${apiUrl}/health`).catch(() => null);
    if (response?.ok) return;
    await delay(POLL_INTERVAL_MS);
  }
  throw new LaunchError(`${apiUrl}/health did not answer 200 within ${STARTUP_TIMEOUT_MS} ms`);
}

/** Starts the API, and resolves to its URL once it is healthy. */
export async function startApi(group: ProcessGroup, options: BackendOptions): Promise<string> {
  const { apiHost, apiPort, isVerbose } = options;
  group.start(
    createPythonCommand(options, [
      'uvicorn',
      '--factory',
      'tickbook.app:create_app',
      `--host=${apiHost}`,
      `--port=${apiPort}`,
      `--log-level=${isVerbose ? 'info' : 'warning'}`,
      '--timeout-graceful-shutdown=3',
    ]),
  );
  const apiUrl = `http://${apiHost === '0.0.0.0' ? '127.0.0.1' : apiHost}:${apiPort}`;
  await waitUntilHealthy(apiUrl, group.exitSignal);
  return apiUrl;
}

/** Starts the mail sink, the Celery worker with beat, and the API. Resolves to the API's URL. */
export function startBackend(group: ProcessGroup, options: BackendOptions): Promise<string> {
  const { smtpPort, mailDirectory, isVerbose } = options;
  const sinkArgs = [String(smtpPort), mailDirectory, ...(isVerbose ? [] : ['--quiet'])];
  group.start(createPythonCommand(options, ['tickbook_dev.mail_sink', ...sinkArgs]));
  group.start(createPythonCommand(options, ['tickbook_dev.worker']));
  return startApi(group, options);
}
