import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';

import { DEV_DIRECTORY, PYTHON_PATH } from './paths';
import { LaunchError } from './ProcessGroup';

/** Checks the server's packages, and that PostgreSQL and Redis answer at the URLs in `env`. */
export function checkPrerequisites(env: Record<string, string>): void {
  if (!existsSync(PYTHON_PATH)) {
    throw new LaunchError("The server's packages are missing: run `poetry -P server install`.");
  }
  const result = spawnSync(PYTHON_PATH, ['-m', 'tickbook_dev.prerequisites'], {
    cwd: DEV_DIRECTORY,
    env: { ...process.env, ...env },
    encoding: 'utf8',
  });
  if (result.status !== 0) throw new LaunchError(result.stderr.trim());
}

export async function checkPortIsFree(host: string, port: number, name: string): Promise<void> {
  const server = createServer();
  try {
    await once(server.listen(port, host), 'listening');
  } catch {
    throw new LaunchError(`Port ${port} is not available on ${host}: set ${name} to a free port.`);
  }
  await once(server.close(), 'close');
}
